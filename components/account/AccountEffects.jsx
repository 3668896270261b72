import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../../hooks/useServices";
import { useReminderOffer } from "./useReminderOffer";
import { useReminderSchedule } from "./useReminderSchedule";

/** Runs the reminders of the open account. It is mounted beside the navigator, and draws nothing. */
export function AccountEffects() {
	const navigation = useNavigation();
	const { notifications } = useServices();
	useReminderSchedule();
	useReminderOffer();

	useEffect(
		() => notifications.observeTaps((route) => navigation.navigate(route.name, route.params)),
		[navigation, notifications],
	);
	return null;
}
