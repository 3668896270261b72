import { normalizeSearchText, sumAcres } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/tokens";
import { formatMeasure } from "../../utils/units";
import { AppText } from "../ui/AppText";

const SHARE_COLORS = [tones.good.solid, colors.grain, colors.water, colors.soil];

/** Returns `{ crop, acres }`, largest first, with at most one share for each of SHARE_COLORS. */
function calculateCropShares(fields) {
	const sharesByCrop = new Map();
	for (const { crop, acres } of fields) {
		const key = normalizeSearchText(crop);
		if (!sharesByCrop.has(key)) sharesByCrop.set(key, { crop, acres: 0 });
		sharesByCrop.get(key).acres += acres;
	}
	const shares = [...sharesByCrop.values()].sort((first, second) => second.acres - first.acres);
	if (shares.length <= SHARE_COLORS.length) return shares;

	const otherShares = shares.splice(SHARE_COLORS.length - 1);
	return [...shares, { crop: "Other crops", acres: sumAcres(otherShares) }];
}

/** A bar of the area of `fields` by crop, and its legend. */
export function CropMix({ fields, units }) {
	const shares = calculateCropShares(fields).map((share, index) => ({
		...share,
		backgroundColor: SHARE_COLORS[index],
	}));
	return (
		<View style={styles.mix}>
			<View aria-hidden style={styles.bar}>
				{shares.map(({ acres, backgroundColor }) => (
					<View
						key={backgroundColor}
						style={[styles.segment, { flexGrow: acres / shares[0].acres, backgroundColor }]}
					/>
				))}
			</View>
			<View style={styles.legend}>
				{shares.map(({ crop, acres, backgroundColor }) => (
					<View key={backgroundColor} style={styles.entry}>
						<View style={[styles.swatch, { backgroundColor }]} />
						<AppText variant="secondary" color={colors.text} numberOfLines={1} style={styles.crop}>
							{crop}
						</AppText>
						<AppText variant="secondary">{formatMeasure(acres, "area", units)}</AppText>
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	mix: { gap: spacing.sm },
	bar: { height: 8, flexDirection: "row", gap: 3 },
	segment: { minWidth: 8, borderRadius: radii.round },
	legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.xs },
	entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
	swatch: { width: 8, height: 8, borderRadius: radii.round },
	crop: { flexShrink: 1 },
});
