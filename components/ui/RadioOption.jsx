import { colors } from "../../constants/tokens";
import { playSelectionHaptic } from "../../utils/haptics";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const SELECTED_STYLE = { backgroundColor: colors.selected, borderColor: colors.selected };

/** One option of a ChipRow or SegmentedControl, which gives it a shape through `style`. */
export function RadioOption({ label, isSelected, onSelect, style, ...touchableProps }) {
	function handlePress() {
		playSelectionHaptic();
		onSelect();
	}

	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={handlePress}
			style={[style, isSelected && SELECTED_STYLE]}
			{...touchableProps}
		>
			<AppText variant="strong" isCentered color={isSelected ? colors.onDark : colors.text}>
				{label}
			</AppText>
		</Touchable>
	);
}
