import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { SyncMarker } from "../sync/SyncMarker";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { AREA_UNIT_NAMES, formatAreaValue, formatCrop } from "./farmFormat";
import { FieldOutline } from "./FieldOutline";

// A longer name takes the card's full width, because the column beside the area is narrow.
const MAX_INLINE_NAME_LENGTH = 18;

/** `detail` is an optional third line. `onPress` receives the field's id. */
export const FieldCard = memo(function FieldCard({ field, detail, units, onPress }) {
	const name = <AppText variant="heading">{field.name}</AppText>;
	const isNameInline = field.name.length <= MAX_INLINE_NAME_LENGTH;
	return (
		<Card onPress={() => onPress(field.id)} style={styles.card}>
			<FieldOutline boundary={field.boundary} icon={field.lat === null ? "sprout" : "map-marker"} />
			<View style={styles.content}>
				{isNameInline ? null : name}
				<View style={styles.row}>
					<View style={styles.texts}>
						{isNameInline ? name : null}
						<AppText variant="secondary" numberOfLines={2}>
							{formatCrop(field)}
						</AppText>
					</View>
					<View style={styles.area}>
						<AppText variant="stat">{formatAreaValue(field.acres, units)}</AppText>
						<AppText variant="secondary">{AREA_UNIT_NAMES[units].noun}</AppText>
					</View>
				</View>
				{detail ? <AppText variant="secondary">{detail}</AppText> : null}
				<SyncMarker syncStatus={field.syncStatus} />
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 14 },
	content: { flex: 1, gap: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	texts: { flex: 1, gap: 1 },
	area: { alignItems: "flex-end" },
});
