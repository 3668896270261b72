import { ScrollView, StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/tokens";
import { RadioOption } from "./RadioOption";

const CHIP_HEIGHT = 38;
const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

/**
 * One choice among `options`, `[{ value, label }]`. The row scrolls out to the screen's edges, so
 * its parent must have the page gutter as padding.
 */
export function ChipRow({ label, options, value, onChange }) {
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.row}
			contentContainerStyle={styles.content}
		>
			{options.map((option) => (
				<RadioOption
					key={option.label}
					label={option.label}
					isSelected={option.value === value}
					hitSlop={CHIP_HIT_SLOP}
					onSelect={() => onChange(option.value)}
					style={styles.chip}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	row: {
		flexGrow: 0,
		flexShrink: 0,
		marginHorizontal: -spacing.lg,
		marginVertical: -CHIP_HIT_SLOP,
	},
	content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CHIP_HIT_SLOP },
	chip: {
		minHeight: CHIP_HEIGHT,
		justifyContent: "center",
		paddingHorizontal: 14,
		borderRadius: radii.round,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
});
