const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** Returns the greeting for the phone's time of day. */
export function getGreeting(nowMs) {
	const hour = new Date(nowMs).getHours();
	if (hour < AFTERNOON_START_HOUR) return "Good morning";
	return hour < EVENING_START_HOUR ? "Good afternoon" : "Good evening";
}
