import { useSelector } from "react-redux";
import { InvoicePage } from "../../components/purchases/InvoicePage";
import { useInvoiceSharing } from "../../components/purchases/useInvoiceSharing";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import { selectRecord } from "../../store/records/recordsSelectors";

export function InvoiceDetailScreen({ route }) {
	const source = useCollections(["invoices"]);
	const invoice = useSelector((state) => selectRecord(state, "invoices", route.params.invoiceId));
	const sharing = useInvoiceSharing(invoice);

	const footer = (
		<>
			<ErrorBanner message={sharing.errorMessage} />
			<Button
				label="Share as PDF"
				icon="export-variant"
				isBusy={sharing.isRunning}
				onPress={sharing.run}
			/>
		</>
	);
	return (
		<Screen footer={invoice ? footer : null}>
			<ScreenHeader title="Invoice" />
			<InvoicePage source={source} invoice={invoice} />
		</Screen>
	);
}
