import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/tokens";
import { RadioOption } from "./RadioOption";

/** One choice among two to four `options`, `[{ value, label }]`. */
export function SegmentedControl({ label, options, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => (
				<RadioOption
					key={option.label}
					label={option.label}
					isSelected={option.value === value}
					onSelect={() => onChange(option.value)}
					style={styles.segment}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	track: {
		flexDirection: "row",
		padding: 3,
		borderRadius: radii.control,
		backgroundColor: colors.hairline,
	},
	segment: {
		flex: 1,
		minHeight: sizes.touchTarget,
		justifyContent: "center",
		paddingHorizontal: spacing.xs,
		borderRadius: radii.control - 3,
	},
});
