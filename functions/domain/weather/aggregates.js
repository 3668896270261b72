// An aggregate is `{ value, isComplete }`. `value` covers the known hours only, so it is a lower
// bound when `isComplete` is false: enough to rate a day poor, and never enough to rate it good.

function aggregateValues(hours, key, combine) {
	const values = hours.map((hour) => hour[key]).filter((value) => value !== null);
	return {
		value: values.length > 0 ? combine(values) : null,
		isComplete: values.length === hours.length,
	};
}

export function aggregateMax(hours, key) {
	return aggregateValues(hours, key, (values) => Math.max(...values));
}

export function aggregateMin(hours, key) {
	return aggregateValues(hours, key, (values) => Math.min(...values));
}

/** Rounds to 0.001 in, so that 0.02 + 0.21 + 0.02 compares equal to 0.25. */
export function aggregateRain(hours) {
	return aggregateValues(
		hours,
		"rainIn",
		(values) => Math.round(values.reduce((sum, value) => sum + value, 0) * 1000) / 1000,
	);
}

export function getCompleteValue({ value, isComplete }) {
	return isComplete ? value : null;
}
