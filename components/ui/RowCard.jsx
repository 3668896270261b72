import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A Card of rows with dividers between them, under an optional `header`. */
export function RowCard({ header, style, children }) {
	return (
		<Card style={[styles.card, header && styles.cardWithHeader, style]}>
			{header}
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 ? <Divider /> : null}
					{row}
				</Fragment>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: spacing.xs },
	cardWithHeader: { paddingTop: spacing.lg },
});
