import { HOUR_MS } from "../common/durations.js";
import { createRating, UNKNOWN_RATING } from "./rating.js";
import { WEATHER_THRESHOLDS as THRESHOLDS } from "./thresholds.js";

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Stull (2011), "Wet-Bulb Temperature from Relative Humidity and Air Temperature". */
export function calculateWetBulbC(temperatureC, humidityPercent) {
	return (
		temperatureC * Math.atan(0.151977 * Math.sqrt(humidityPercent + 8.313659)) +
		Math.atan(temperatureC + humidityPercent) -
		Math.atan(humidityPercent - 1.676331) +
		0.00391838 * humidityPercent ** 1.5 * Math.atan(0.023101 * humidityPercent) -
		4.686035
	);
}

function calculateDeltaTC({ temperatureF, humidityPercent }) {
	if (temperatureF === null || humidityPercent === null) return null;
	const temperatureC = ((temperatureF - 32) * 5) / 9;
	return temperatureC - calculateWetBulbC(temperatureC, humidityPercent);
}

export function isRainyHour({ rainChancePercent, rainIn }) {
	return rainChancePercent >= THRESHOLDS.likelyRainPercent || rainIn >= THRESHOLDS.measurableRainIn;
}

function hasRainValues({ rainChancePercent, rainIn }) {
	return rainChancePercent !== null && rainIn !== null;
}

export function hasSprayValues(hour) {
	return hour.windMph !== null && hasRainValues(hour);
}

function findPoorRating({ windMph, rainChancePercent, rainIn }) {
	if (windMph > THRESHOLDS.sprayWindLimitMph) return createRating("poor", "highWind", { windMph });
	if (rainChancePercent >= THRESHOLDS.likelyRainPercent) {
		return createRating("poor", "likelyRain", { rainChancePercent });
	}
	if (rainIn >= THRESHOLDS.measurableRainIn) return createRating("poor", "rain", { rainIn });
	return null;
}

/** Returns the spray rating of `hour`. `nextHours` are the hours of the rain lookahead. */
export function rateSprayHour(hour, nextHours) {
	const poorRating = findPoorRating(hour);
	if (poorRating) return poorRating;
	if (!hasSprayValues(hour)) return UNKNOWN_RATING;

	const rainyIndex = nextHours.findIndex(isRainyHour);
	if (rainyIndex >= 0) return createRating("caution", "rainAhead", { hourCount: rainyIndex + 1 });
	if (!nextHours.every(hasRainValues)) return UNKNOWN_RATING;

	const { windMph, gustMph } = hour;
	const deltaTC = calculateDeltaTC(hour);
	if (windMph < THRESHOLDS.sprayCalmWindMph) return createRating("caution", "calm", { windMph });
	if (gustMph > THRESHOLDS.sprayGustLimitMph) return createRating("caution", "gusts", { gustMph });
	if (deltaTC > THRESHOLDS.sprayDeltaTLimitC) {
		// Rounded up, so that the reported value is still over the limit.
		return createRating("caution", "highDeltaT", { deltaTC: Math.ceil(deltaTC * 10) / 10 });
	}
	// Checked last, so this code means that the hour has no other fault.
	if (windMph >= THRESHOLDS.sprayCautionWindMph) {
		return createRating("caution", "moderateWind", { windMph });
	}
	return createRating("good", "lightWind", { windMph });
}

/** Averages as vectors weighted by speed, so that 350° and 10° give north. */
function averageWindDirection(hours) {
	const knownHours = hours.filter((hour) => hour.windDirectionDeg !== null);
	if (knownHours.length === 0) return null;
	const sumComponent = (project) =>
		knownHours.reduce(
			(sum, hour) => sum + hour.windMph * project(hour.windDirectionDeg * RADIANS_PER_DEGREE),
			0,
		);
	const radians = Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos));
	return (Math.round(radians / RADIANS_PER_DEGREE) + 360) % 360;
}

function findWindows(hours, rating, isAcceptable) {
	const runs = [[]];
	for (const hour of hours) {
		if (hour.isDaylight && isAcceptable(hour.spray)) runs.at(-1).push(hour);
		else runs.push([]);
	}
	return runs
		.filter((run) => run.length >= THRESHOLDS.sprayWindowMinHours)
		.map((run) => ({
			startsAt: run[0].startsAt,
			endsAt: run.at(-1).startsAt + HOUR_MS,
			rating,
			windDirectionDeg: averageWindDirection(run),
		}));
}

/** Returns a day's good windows or, with none, the runs whose only fault is moderate wind. */
export function findSprayWindows(ratedHours) {
	const goodWindows = findWindows(ratedHours, "good", ({ rating }) => rating === "good");
	if (goodWindows.length > 0) return goodWindows;
	return findWindows(
		ratedHours,
		"caution",
		({ rating, reason }) => rating === "good" || reason.code === "moderateWind",
	);
}
