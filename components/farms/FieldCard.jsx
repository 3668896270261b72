import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { SyncMarker } from "../sync/SyncMarker";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { AREA_UNIT_NAMES, formatAreaValue, formatCrop } from "./farmFormat";
import { FieldOutline } from "./FieldOutline";

/** `detail` is an optional third line. `onPress` receives the field's id. */
export const FieldCard = memo(function FieldCard({ field, detail, units, onPress }) {
	return (
		<Card onPress={() => onPress(field.id)} style={styles.card}>
			<FieldOutline boundary={field.boundary} icon={field.lat === null ? "sprout" : "map-marker"} />
			<View style={styles.content}>
				<View style={styles.row}>
					<View style={styles.texts}>
						<AppText variant="heading" numberOfLines={2}>
							{field.name}
						</AppText>
						<AppText variant="secondary" numberOfLines={2}>
							{formatCrop(field)}
						</AppText>
						{detail ? (
							<AppText variant="secondary" numberOfLines={2}>
								{detail}
							</AppText>
						) : null}
					</View>
					<View style={styles.area}>
						<AppText variant="stat">{formatAreaValue(field.acres, units)}</AppText>
						<AppText variant="secondary">{AREA_UNIT_NAMES[units].noun}</AppText>
					</View>
				</View>
				<SyncMarker syncStatus={field.syncStatus} />
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 14 },
	content: { flex: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	texts: { flex: 1, gap: 1 },
	area: { alignItems: "flex-end" },
});
