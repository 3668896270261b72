import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/tokens";
import { playSelectionHaptic } from "../../utils/haptics";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** One choice among two to four `options`, `[{ value, label }]`. */
export function SegmentedControl({ label, options, value, onChange }) {
	function selectOption(option) {
		playSelectionHaptic();
		onChange(option.value);
	}

	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.label}
						role="radio"
						aria-checked={isSelected}
						onPress={() => selectOption(option)}
						style={[styles.segment, isSelected && styles.selectedSegment]}
					>
						<AppText variant="strong" isCentered color={isSelected ? colors.onDark : colors.text}>
							{option.label}
						</AppText>
					</Touchable>
				);
			})}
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
	selectedSegment: { backgroundColor: colors.selected },
});
