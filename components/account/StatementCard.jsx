import { StyleSheet } from "react-native";
import { CardHeader } from "../ui/CardHeader";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";

/** A titled list of `statements`, `[{ icon, title, text }]`. */
export function StatementCard({ title, tone, statements }) {
	return (
		<RowCard header={<CardHeader title={title} />}>
			{statements.map((statement) => (
				<ListRow
					key={statement.title}
					leading={<IconTile icon={statement.icon} tone={tone} />}
					title={statement.title}
					subtitle={statement.text}
					style={styles.row}
				/>
			))}
		</RowCard>
	);
}

const styles = StyleSheet.create({
	row: { alignItems: "flex-start" },
});
