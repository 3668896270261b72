import { canChangeInvoiceStatus } from "@levee/domain";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { useAction } from "../../hooks/useAction";
import { setInvoiceStatus } from "../../store/purchases/purchaseThunks";
import { formatMoney } from "../../utils/numberFormat";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/ConfirmProvider";
import { EqualRow } from "../ui/EqualRow";
import { ErrorBanner } from "../ui/ErrorBanner";
import { useToast } from "../ui/ToastProvider";

const ERROR_MESSAGES = {
	illegalStatusChange: "Someone else voided this invoice. Pull down to see it.",
};

function getConfirmation({ number, total, billedName }, status) {
	const subject = `${formatMoney(total)} billed to ${billedName}`;
	if (status === "paid") {
		return {
			title: `Mark ${number} paid?`,
			message: `The ${subject} leaves their balance. A paid invoice cannot be reopened.`,
			confirmLabel: "Mark paid",
		};
	}
	return {
		title: `Void ${number}?`,
		message: `The ${subject} stops counting toward their balance and rebates, and any claim that includes it is flagged. This cannot be undone.`,
		confirmLabel: "Void invoice",
		isDestructive: true,
	};
}

/** Staff's buttons for an invoice that is not void. `onChanged` loads the invoice again. */
export function InvoiceStatusActions({ invoice, onChanged }) {
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const [requestedStatus, setRequestedStatus] = useState(null);

	const change = useAction(async (status) => {
		setRequestedStatus(null);
		if (!(await confirm(getConfirmation(invoice, status)))) return;
		setRequestedStatus(status);
		await dispatch(setInvoiceStatus(invoice.id, status));
		await onChanged();
		showToast(`${invoice.number} marked ${status}`);
	}, ERROR_MESSAGES);
	const getButtonProps = (status) => ({
		isBusy: change.isRunning && requestedStatus === status,
		onPress: () => change.run(status),
	});

	return (
		<>
			<ErrorBanner message={change.errorMessage} />
			<EqualRow>
				<Button label="Void" variant="dangerSecondary" {...getButtonProps("void")} />
				{canChangeInvoiceStatus(invoice, "paid") ? (
					<Button label="Mark paid" {...getButtonProps("paid")} />
				) : null}
			</EqualRow>
		</>
	);
}
