import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { formatUpdated } from "./weatherFormat";

/** "Home Place · updated 6:12 am" on a dark background. A long `name` is cut, never the time. */
export function SourceLine({ name, forecast }) {
	const textProps = { variant: "secondary", color: colors.onDarkSecondary, numberOfLines: 1 };
	return (
		<View style={styles.line}>
			<AppText {...textProps} style={styles.name}>
				{name}
			</AppText>
			{forecast ? (
				<AppText {...textProps} style={styles.time}>
					· {formatUpdated(forecast.fetchedAt, forecast.nowMs, forecast.timeZone)}
				</AppText>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: spacing.xs },
	name: { flexShrink: 1 },
	time: { flexShrink: 0, maxWidth: "100%" },
});
