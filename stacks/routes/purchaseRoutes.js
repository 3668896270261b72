import { ProductDetailScreen } from "../../screens/products/ProductDetailScreen";
import { ProductsScreen } from "../../screens/products/ProductsScreen";
import { StaffProductEditorScreen } from "../../screens/products/StaffProductEditorScreen";
import { StaffProductsScreen } from "../../screens/products/StaffProductsScreen";
import { InvoiceDetailScreen } from "../../screens/purchases/InvoiceDetailScreen";
import { PurchasesScreen } from "../../screens/purchases/PurchasesScreen";
import { StaffInvoiceDetailScreen } from "../../screens/purchases/StaffInvoiceDetailScreen";
import { StaffInvoiceEntryScreen } from "../../screens/purchases/StaffInvoiceEntryScreen";
import { StaffInvoicesScreen } from "../../screens/purchases/StaffInvoicesScreen";

export const purchaseRoutes = {
	tab: { Purchases: PurchasesScreen },
	root: {
		InvoiceDetail: InvoiceDetailScreen,
		Products: ProductsScreen,
		ProductDetail: ProductDetailScreen,
	},
	staff: {
		StaffInvoices: StaffInvoicesScreen,
		StaffInvoiceDetail: StaffInvoiceDetailScreen,
		StaffInvoiceEntry: StaffInvoiceEntryScreen,
		StaffProducts: StaffProductsScreen,
		StaffProductEditor: StaffProductEditorScreen,
	},
};
