import { canChangeInvoiceStatus } from "@levee/domain";
import { useMemo } from "react";
import { InvoicePage } from "../../components/purchases/InvoicePage";
import { InvoiceStatusActions } from "../../components/purchases/InvoiceStatusActions";
import { useInvoiceSharing } from "../../components/purchases/useInvoiceSharing";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { buildInvoiceQuery } from "../../store/purchases/staffQueries";

/** Any grower's invoice, read from the server and not stored. */
export function StaffInvoiceDetailScreen({ route }) {
	const { invoiceId } = route.params;
	const source = usePagedQuery(useMemo(() => buildInvoiceQuery(invoiceId), [invoiceId]));
	const [invoice = null] = source.records;
	const sharing = useInvoiceSharing(invoice);
	const hasActions = invoice !== null && canChangeInvoiceStatus(invoice, "void");

	const footer = (
		<>
			<ErrorBanner message={sharing.errorMessage} />
			{hasActions ? <InvoiceStatusActions invoice={invoice} onChanged={source.refresh} /> : null}
		</>
	);
	return (
		<Screen footer={hasActions || sharing.errorMessage ? footer : null}>
			<ScreenHeader title="Invoice">
				{invoice ? (
					<IconButton
						icon="export-variant"
						label="Share as PDF"
						disabled={sharing.isRunning}
						onPress={sharing.run}
					/>
				) : null}
			</ScreenHeader>
			<InvoicePage
				source={source}
				invoice={invoice}
				offlineMessage="Changing this invoice needs a connection."
			/>
		</Screen>
	);
}
