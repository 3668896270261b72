import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { useServices } from "../../hooks/useServices";
import { selectNotificationSettings } from "../../store/account/accountSelectors";
import { changeSettings } from "../../store/account/accountThunks";
import {
	selectIsAnyReminderOn,
	selectNotificationPermission,
} from "../../store/reminders/reminderSelectors";
import { requestNotificationPermission } from "../../store/reminders/reminderThunks";
import { Banner } from "../ui/Banner";
import { CardHeader } from "../ui/CardHeader";
import { IconTile } from "../ui/IconTile";
import { RowCard } from "../ui/RowCard";
import { SwitchRow } from "../ui/SwitchRow";

const SETTING_ROWS = [
	{
		key: "rebateDeadlines",
		icon: "tag-outline",
		title: "Rebate deadlines",
		subtitle: "14, 3 and 1 days before",
	},
	{
		key: "invoicesDue",
		icon: "receipt-text-outline",
		title: "Invoices due",
		subtitle: "3 days before",
	},
];

export function RemindersCard() {
	const dispatch = useDispatch();
	const settings = useSelector(selectNotificationSettings);
	const permission = useSelector(selectNotificationPermission);
	const isAnyOn = useSelector(selectIsAnyReminderOn);

	function changeSetting(key, isOn) {
		dispatch(changeSettings({ [key]: isOn }));
		if (isOn && permission === "undetermined") dispatch(requestNotificationPermission());
	}

	return (
		<RowCard
			header={
				<View style={styles.header}>
					<CardHeader title="Reminders" caption="At 8 am" />
					{isAnyOn ? <PermissionBanner permission={permission} /> : null}
				</View>
			}
		>
			{SETTING_ROWS.map(({ key, icon, title, subtitle }) => (
				<SwitchRow
					key={key}
					leading={<IconTile icon={icon} />}
					title={title}
					subtitle={subtitle}
					value={settings[key]}
					onChange={(isOn) => changeSetting(key, isOn)}
				/>
			))}
		</RowCard>
	);
}

function PermissionBanner({ permission }) {
	const dispatch = useDispatch();
	const { openSystemSettings } = useServices();

	if (permission === "denied") {
		return (
			<Banner
				tone="caution"
				icon="bell-off-outline"
				message="Notifications are off for Levee, so no reminder will show."
				actionLabel="Settings"
				onAction={() => openSystemSettings()}
			/>
		);
	}
	if (permission !== "undetermined") return null;
	return (
		<Banner
			tone="info"
			icon="bell-outline"
			message="Reminders need your permission to show."
			actionLabel="Allow"
			onAction={() => dispatch(requestNotificationPermission())}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: spacing.md, marginBottom: spacing.xs },
});
