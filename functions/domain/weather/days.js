import { addCalendarDays } from "../common/calendarDates.js";
import { aggregateMax, aggregateMin, aggregateRain, getCompleteValue } from "./aggregates.js";
import {
	calculateFieldworkBadge,
	calculateHarvestBadge,
	calculateIrrigateBadge,
	calculateSprayBadge,
} from "./badges.js";
import { findSprayWindows, isRainyHour } from "./sprayHours.js";

// WMO weather codes rise with severity, and those from this one on are precipitation.
const FIRST_PRECIPITATION_CODE = 51;

function listWeatherCodes(hours) {
	return hours
		.map((hour) => hour.weatherCode)
		.filter((code) => code !== null)
		.sort((first, second) => first - second);
}

/** Returns the day's most severe precipitation or, on a dry day, its median daylight sky. */
function summarizeWeatherCode(hours, daylightHours) {
	const highestCode = listWeatherCodes(hours).at(-1);
	if (highestCode >= FIRST_PRECIPITATION_CODE) return highestCode;
	const daylightCodes = listWeatherCodes(daylightHours);
	return daylightCodes[Math.floor(daylightCodes.length / 2)] ?? highestCode ?? null;
}

/** `hoursByDate` maps each date, from three days before `date` to two after, to its rated hours. */
export function buildDay(date, hoursByDate) {
	const sumRain = (dayOffsets) =>
		aggregateRain(dayOffsets.flatMap((offset) => hoursByDate.get(addCalendarDays(date, offset))));
	const hours = hoursByDate.get(date);
	const daylightHours = hours.filter((hour) => hour.isDaylight);
	const wind = aggregateMax(hours, "windMph");
	const rainChance = aggregateMax(hours, "rainChancePercent");
	const rain = aggregateRain(hours);

	return {
		date,
		weatherCode: summarizeWeatherCode(hours, daylightHours),
		maxTemperatureF: getCompleteValue(aggregateMax(hours, "temperatureF")),
		minTemperatureF: getCompleteValue(aggregateMin(hours, "temperatureF")),
		rainChancePercent: getCompleteValue(rainChance),
		rainIn: getCompleteValue(rain),
		maxWindMph: getCompleteValue(wind),
		recentRainIn: getCompleteValue(sumRain([-3, -2, -1])),
		badges: {
			spray: calculateSprayBadge({ wind, rainChance }),
			irrigate: calculateIrrigateBadge({ comingRain: sumRain([0, 1, 2]) }),
			fieldwork: calculateFieldworkBadge({ rain, rainChance, priorRain: sumRain([-2, -1]) }),
			harvest: calculateHarvestBadge({ rain, rainChance, priorRain: sumRain([-1]) }),
		},
		sprayWindows: findSprayWindows(hours),
		daylightHours: daylightHours.map((hour) => ({
			startsAt: hour.startsAt,
			windMph: hour.windMph,
			gustMph: hour.gustMph,
			isRainy: isRainyHour(hour),
			sprayRating: hour.spray.rating,
		})),
	};
}
