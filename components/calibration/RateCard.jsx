import { compareSeedingRate } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { formatMeasure, formatMeasureValue, getUnitLabel } from "../../utils/units";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { formatDeviation } from "./calibrationFormat";
import { RateGauge } from "./RateGauge";

const WITHIN_BADGE = { tone: "good", icon: "check-circle", label: "Within target" };
const OUTSIDE_BADGE = { tone: "caution", icon: "alert", label: "Outside target" };

/** The actual rate of `run` beside its target. */
export function RateCard({ run, units }) {
	const { isWithinTarget, deviationPercent } = compareSeedingRate(run);
	const badge = isWithinTarget ? WITHIN_BADGE : OUTSIDE_BADGE;
	const verdict = isWithinTarget
		? badge.label
		: `${badge.label}, ${formatDeviation(deviationPercent)}`;
	const actual = formatMeasure(run.rateLbAc, "seedRate", units);
	const target = formatMeasure(run.targetRateLbAc, "seedRate", units);
	const [actualText, targetText] = [run.rateLbAc, run.targetRateLbAc].map((rateLbAc) =>
		formatMeasureValue(rateLbAc, "seedRate", units),
	);
	const figureProps = {
		unit: getUnitLabel("seedRate", units),
		style: getFigureStyle(Math.max(actualText.length, targetText.length)),
	};

	return (
		<Card
			accessible
			aria-label={`${verdict}. Actual ${actual}, target ${target}.`}
			style={styles.card}
		>
			<Badge {...badge} style={styles.badge} />
			<View style={styles.figures}>
				<RateFigure label="Actual" text={actualText} {...figureProps} />
				<View style={styles.divider} />
				<RateFigure
					label="Target"
					text={targetText}
					color={colors.textSecondary}
					{...figureProps}
				/>
			</View>
			<RateGauge deviationPercent={deviationPercent} />
		</Card>
	);
}

function getFigureStyle(characterCount) {
	if (characterCount <= 4) return styles.shortFigure;
	return characterCount <= 5 ? null : styles.longFigure;
}

function RateFigure({ label, text, unit, color, style }) {
	return (
		<View style={styles.figure}>
			<AppText variant="overline">{label}</AppText>
			<AppText variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit style={style}>
				{text}
			</AppText>
			<AppText variant="secondary">{unit}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg },
	badge: { alignSelf: "center" },
	figures: { flexDirection: "row", gap: spacing.sm },
	figure: { flex: 1, alignItems: "center" },
	shortFigure: { fontSize: 46, letterSpacing: -1.5 },
	longFigure: { fontSize: 22, letterSpacing: -0.5 },
	divider: { width: 1, backgroundColor: colors.hairline },
});
