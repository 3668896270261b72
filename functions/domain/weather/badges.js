import { createRating, UNKNOWN_RATING } from "./rating.js";
import { WEATHER_THRESHOLDS as THRESHOLDS } from "./thresholds.js";

// Every parameter is an aggregate from aggregates.js.

function hasMissingValue(...aggregates) {
	return aggregates.some((aggregate) => !aggregate.isComplete);
}

/** `wind` is the highest sustained wind, excluding gusts. */
export function calculateSprayBadge({ wind, rainChance }) {
	const maxWindMph = wind.value;
	if (maxWindMph > THRESHOLDS.sprayWindLimitMph) {
		return createRating("poor", "highWind", { maxWindMph });
	}
	if (rainChance.value >= THRESHOLDS.likelyRainPercent) {
		return createRating("poor", "likelyRain", { rainChancePercent: rainChance.value });
	}
	if (hasMissingValue(wind, rainChance)) return UNKNOWN_RATING;
	if (maxWindMph >= THRESHOLDS.sprayCautionWindMph) {
		return createRating("caution", "moderateWind", { maxWindMph });
	}
	return createRating("good", "lightWind", { maxWindMph });
}

/** `comingRain` covers the day and the next two. */
export function calculateIrrigateBadge({ comingRain }) {
	const rainIn = comingRain.value;
	if (rainIn >= THRESHOLDS.irrigatePoorRainIn) {
		return createRating("poor", "heavyRainAhead", { rainIn });
	}
	if (hasMissingValue(comingRain)) return UNKNOWN_RATING;
	if (rainIn >= THRESHOLDS.irrigateCautionRainIn) {
		return createRating("caution", "someRainAhead", { rainIn });
	}
	return createRating("good", "littleRainAhead", { rainIn });
}

/** `priorRain` covers the two days before. */
export function calculateFieldworkBadge({ rain, rainChance, priorRain }) {
	if (rain.value > THRESHOLDS.workRainLimitIn) {
		return createRating("poor", "wetDay", { rainIn: rain.value });
	}
	if (hasMissingValue(rain, rainChance, priorRain)) return UNKNOWN_RATING;
	if (rainChance.value >= THRESHOLDS.likelyRainPercent) {
		return createRating("caution", "likelyRain", { rainChancePercent: rainChance.value });
	}
	if (priorRain.value > THRESHOLDS.wetGroundRainIn) {
		return createRating("caution", "wetGround", { priorRainIn: priorRain.value });
	}
	return createRating("good", "dryDay", { rainIn: rain.value, priorRainIn: priorRain.value });
}

/** The fieldwork rule, where light rain also counts. `priorRain` covers the day before. */
export function calculateHarvestBadge({ rain, rainChance, priorRain }) {
	const badge = calculateFieldworkBadge({ rain, rainChance, priorRain });
	if (badge.rating === "good" && rain.value >= THRESHOLDS.measurableRainIn) {
		return createRating("caution", "lightRain", { rainIn: rain.value });
	}
	return badge;
}
