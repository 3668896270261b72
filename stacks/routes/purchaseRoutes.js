import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const purchaseRoutes = {
	tab: { Purchases: ScaffoldScreen },
	root: { Products: ScaffoldScreen, InvoiceDetail: ScaffoldScreen },
	staff: {},
};
