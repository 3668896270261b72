import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing, tones } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

/**
 * One line inside a card of a page with several sources, which shows one Offline banner for them
 * all. It says why `source` has no copy or failed to refresh, and otherwise renders nothing.
 * `subject` is a plural noun, such as "prices". The card must not itself be a button.
 */
export function CardStatus({ source, subject }) {
	if (source.isLoading) return null;
	if (!source.isOnline) {
		if (source.hasCopy) return null;
		return (
			<StatusLine icon="cloud-off-outline" message={`No ${subject} are saved on this phone yet.`} />
		);
	}
	if (!source.errorCode) return null;
	return (
		<StatusLine
			icon="alert-circle-outline"
			iconColor={tones.poor.text}
			message={`Could not ${source.hasCopy ? "refresh" : "load"} ${subject}.`}
		>
			<TextButton
				label="Retry"
				aria-label={`Retry ${subject}`}
				disabled={source.isRefreshing}
				onPress={source.refresh}
			/>
		</StatusLine>
	);
}

function StatusLine({ icon, iconColor = colors.textSecondary, message, children }) {
	return (
		<View style={styles.line}>
			<Icon name={icon} size={18} color={iconColor} />
			<AppText variant="secondary" style={styles.message}>
				{message}
			</AppText>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	line: {
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
	},
	message: { flex: 1 },
});
