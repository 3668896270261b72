import { HOUR_MS, MINUTE_MS } from "../common/durations.js";

// docs/weather.md lists these values, and marks the ones that are this project's choice.

export const WEATHER_THRESHOLDS = {
	sprayCalmWindMph: 3,
	sprayCautionWindMph: 6,
	sprayWindLimitMph: 10,
	sprayGustLimitMph: 15,
	sprayDeltaTLimitC: 8,
	sprayRainLookaheadHours: 4,
	sprayWindowMinHours: 2,
	likelyRainPercent: 50,
	measurableRainIn: 0.01,
	workRainLimitIn: 0.1,
	wetGroundRainIn: 0.5,
	irrigateCautionRainIn: 0.25,
	irrigatePoorRainIn: 0.75,
};

export const FORECAST_HOUR_COUNT = 48;
export const FORECAST_DAY_COUNT = 7;

/** How long a forecast is reused, by the server and by the phone, without a forced refresh. */
export const FORECAST_REUSE_MS = 30 * MINUTE_MS;
export const FORECAST_STALE_MS = 3 * HOUR_MS;
