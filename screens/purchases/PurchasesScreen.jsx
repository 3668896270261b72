import { PurchaseList } from "../../components/purchases/PurchaseList";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";

export function PurchasesScreen() {
	return (
		<Screen>
			<ScreenHeader leading="menu" title="Purchases" subtitle="Invoices from your supplier" />
			<PurchaseList />
		</Screen>
	);
}
