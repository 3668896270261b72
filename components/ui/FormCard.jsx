import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { Card } from "./Card";
import { CardHeader } from "./CardHeader";

/** A group of inputs. */
export function FormCard({ title, caption, children }) {
	return (
		<Card style={styles.card}>
			{title ? <CardHeader title={title} caption={caption} /> : null}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg },
});
