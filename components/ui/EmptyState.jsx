import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Illustration } from "./Illustration";

/** A drawing, one sentence, and the action that fills the screen. `children` adds a second action. */
export function EmptyState({
	icon,
	tone,
	title,
	message,
	actionLabel,
	actionIcon,
	onAction,
	isBusy,
	children,
}) {
	return (
		<View style={styles.state}>
			<Illustration icon={icon} tone={tone} />
			<AppText variant="stat" role="heading" isCentered style={styles.title}>
				{title}
			</AppText>
			<AppText color={colors.textSecondary} isCentered style={styles.message}>
				{message}
			</AppText>
			{actionLabel ? (
				<Button
					label={actionLabel}
					icon={actionIcon}
					isBusy={isBusy}
					onPress={onAction}
					style={styles.action}
				/>
			) : null}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingVertical: spacing.xl,
	},
	title: { marginTop: spacing.md },
	message: { maxWidth: 290 },
	action: { minWidth: 200, marginTop: spacing.md },
});
