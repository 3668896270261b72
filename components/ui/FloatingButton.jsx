import { StyleSheet } from "react-native";
import { shadows, spacing } from "../../constants/tokens";
import { useBottomInset } from "../../hooks/useBottomInset";
import { Button } from "./Button";

/** The main action of a list. Give the page `hasFloatingButton`, so its last row stays clear. */
export function FloatingButton({ icon = "plus", ...buttonProps }) {
	const bottom = useBottomInset() + spacing.lg;
	return <Button icon={icon} style={[styles.button, { bottom }]} {...buttonProps} />;
}

const styles = StyleSheet.create({
	button: {
		position: "absolute",
		right: spacing.lg,
		paddingRight: 20,
		boxShadow: shadows.floating,
	},
});
