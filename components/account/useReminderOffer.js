import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { remindersOffered } from "../../store/account/accountSlice";
import { selectShouldOfferReminders } from "../../store/reminders/reminderSelectors";
import { requestNotificationPermission } from "../../store/reminders/reminderThunks";
import { useConfirm } from "../ui/ConfirmProvider";

const DEADLINE_ROUTE_NAMES = ["Rebates", "ProgramDetail", "InvoiceDetail"];

/** Asks once for the notification permission, when the grower first looks at a deadline. */
export function useReminderOffer() {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const shouldOffer = useSelector(selectShouldOfferReminders);

	useEffect(() => {
		if (!shouldOffer) return undefined;
		return navigation.addListener("state", async () => {
			if (!DEADLINE_ROUTE_NAMES.includes(navigation.getCurrentRoute()?.name)) return;
			dispatch(remindersOffered());
			const isAccepted = await confirm({
				title: "Get a reminder before a deadline?",
				message:
					"Levee can remind you before a rebate closes or an invoice is due. You can change this in Profile.",
				confirmLabel: "Remind me",
				cancelLabel: "Not now",
			});
			if (isAccepted) dispatch(requestNotificationPermission());
		});
	}, [confirm, dispatch, navigation, shouldOffer]);
}
