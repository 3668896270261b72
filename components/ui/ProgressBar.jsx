import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/tokens";

/** `fraction` is clamped to 0 to 1. */
export function ProgressBar({ label, fraction, tone = "info" }) {
	const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { height: 8, borderRadius: radii.round, backgroundColor: colors.hairline },
	fill: { height: "100%", borderRadius: radii.round },
});
