import { useNavigation } from "@react-navigation/native";
import { useToday } from "../../hooks/useNow";
import { EmptyState } from "../ui/EmptyState";
import { ScrollPage } from "../ui/ScrollPage";
import { InvoiceLinesCard } from "./InvoiceLinesCard";
import { InvoiceDetailSkeleton } from "./InvoiceSkeletons";
import { InvoiceSummaryCard } from "./InvoiceSummaryCard";

/** One invoice with every state of its `source`. `invoice` is null when the source lacks it. */
export function InvoicePage({ source, invoice, offlineMessage }) {
	const navigation = useNavigation();
	const today = useToday();
	const openProduct = (productId) => navigation.navigate("ProductDetail", { productId });

	return (
		<ScrollPage
			source={source}
			skeleton={<InvoiceDetailSkeleton />}
			offlineMessage={offlineMessage}
		>
			{invoice ? (
				<>
					<InvoiceSummaryCard invoice={invoice} today={today} />
					<InvoiceLinesCard invoice={invoice} onOpenProduct={openProduct} />
				</>
			) : (
				<EmptyState
					icon="receipt-text-outline"
					title="Invoice not found"
					message="It may not have reached this phone yet."
					actionLabel="Check again"
					isBusy={source.isRefreshing}
					onAction={source.refresh}
				/>
			)}
		</ScrollPage>
	);
}
