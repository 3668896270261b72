import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors } from "../../constants/tokens";

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 22, color = colors.text, style }) {
	return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
