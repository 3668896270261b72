import { useState } from "react";
import { useDispatch } from "react-redux";
import { useNow } from "../../hooks/useNow";
import { removeCashBid } from "../../store/markets/marketThunks";
import { describeError } from "../../utils/errorMessages";
import { formatMoney } from "../../utils/numberFormat";
import { ActionSheet } from "../ui/ActionSheet";
import { useConfirm } from "../ui/ConfirmProvider";
import { useToast } from "../ui/ToastProvider";
import { CashBidsCard } from "./CashBidsCard";
import { formatDateAndTime } from "./marketFormat";

/** The current bids for staff, who can remove one or, by `onSelectLocation`, post its next price. */
export function EditableCashBids({ onSelectLocation }) {
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const nowMs = useNow();
	const [selectedBid, setSelectedBid] = useState(null);

	async function removeBid({ id, location, price }) {
		const isConfirmed = await confirm({
			title: "Remove this bid?",
			message: `Growers will no longer see ${formatMoney(price)} at ${location}. If the location has an earlier bid, that one shows instead.`,
			confirmLabel: "Remove bid",
			isDestructive: true,
		});
		if (!isConfirmed) return;
		try {
			await dispatch(removeCashBid(id));
			showToast("Bid removed");
		} catch (error) {
			showToast(describeError(error), { isError: true });
		}
	}

	return (
		<>
			<CashBidsCard nowMs={nowMs} onPressBid={setSelectedBid} />
			{selectedBid ? (
				<ActionSheet
					title={selectedBid.location}
					subtitle={`${formatMoney(selectedBid.price)} · ${formatDateAndTime(selectedBid.postedAt, nowMs)}`}
					actions={[
						{
							icon: "pencil-outline",
							label: "Enter a new price",
							onPress: () => onSelectLocation(selectedBid.location),
						},
						{
							icon: "trash-can-outline",
							label: "Remove this bid",
							isDestructive: true,
							onPress: () => removeBid(selectedBid),
						},
					]}
					onClose={() => setSelectedBid(null)}
				/>
			) : null}
		</>
	);
}
