import { StyleSheet } from "react-native";
import { spacing } from "../../../constants/tokens";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";

/** A step's drawing and its line of guidance. The keyboard hides the drawing, to fit the inputs. */
export function GuideCard({ drawing, guidance }) {
	const isKeyboardVisible = useIsKeyboardVisible();
	return (
		<Card style={styles.card}>
			{isKeyboardVisible ? null : drawing}
			<AppText variant="strong" isCentered style={styles.guidance}>
				{guidance}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: spacing.sm },
	guidance: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
