import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { CardHeader } from "./CardHeader";

/** A heading on the page, above a run of cards. */
export function SectionHeading({ title, caption }) {
	return <CardHeader title={title} caption={caption} style={styles.heading} />;
}

const styles = StyleSheet.create({
	heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
