import { useEffect } from "react";
import { useAction } from "../../hooks/useAction";
import { useToday } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { buildInvoicePdf } from "./invoicePdf";

const ERROR_MESSAGES = {
	"pdf-failed": "This phone could not make the PDF. Free up some storage and try again.",
};

/** Returns the useAction that shares `invoice` as a PDF. Closing the screen removes the file. */
export function useInvoiceSharing(invoice) {
	const { pdf } = useServices();
	const today = useToday();
	useEffect(() => () => pdf.removeSharedFiles(), [pdf]);
	return useAction(() => pdf.sharePdf(buildInvoicePdf(invoice, today)), ERROR_MESSAGES);
}
