import { getInvoiceStatus } from "@levee/domain";
import { Badge } from "../ui/Badge";
import { INVOICE_STATUSES } from "./invoiceFormat";

export function InvoiceStatusBadge({ invoice, today }) {
	const { label, tone } = INVOICE_STATUSES[getInvoiceStatus(invoice, today)];
	return <Badge label={label} tone={tone} />;
}
