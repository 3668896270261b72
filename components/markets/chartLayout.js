import { listTradingDays } from "@levee/domain";

// All in dollars per cwt. The minimum span keeps a flat or nearly flat line from filling the height.
const MIN_PRICE_SPAN = 0.15;
const TICK_STEPS = [0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 25];
const MAX_TICK_INTERVAL_COUNT = 5;

/** Returns `{ low, high }` of a history that has at least one point. */
export function getPriceRange(history) {
	const prices = history.map((point) => point.price);
	return { low: Math.min(...prices), high: Math.max(...prices) };
}

function listTickPrices(minPrice, maxPrice) {
	const step = TICK_STEPS.find((size) => (maxPrice - minPrice) / size <= MAX_TICK_INTERVAL_COUNT);
	const firstMultiple = Math.ceil(minPrice / step);
	const tickCount = Math.floor(maxPrice / step) - firstMultiple + 1;
	return Array.from({ length: tickCount }, (unused, index) => (firstMultiple + index) * step);
}

/**
 * Places `history`, one or more `{ date, price }` in date order, inside `{ left, right, top, bottom }`.
 * Each trading day takes the same width, with or without a price. Returns `points`, which add `x`
 * and `y`, and the price axis's `ticks`, `{ price, y }`.
 */
export function layOutPriceChart(history, { left, right, top, bottom }) {
	const tradingDays = listTradingDays(history[0].date, history.at(-1).date);
	const { low, high } = getPriceRange(history);
	const span = Math.max(high - low, MIN_PRICE_SPAN);
	const minPrice = (low + high - span) / 2;

	const getY = (price) => bottom - ((price - minPrice) / span) * (bottom - top);
	function getX(date) {
		if (history.length === 1) return (left + right) / 2;
		return left + (tradingDays.indexOf(date) / (tradingDays.length - 1)) * (right - left);
	}

	return {
		points: history.map((point) => ({ ...point, x: getX(point.date), y: getY(point.price) })),
		ticks: listTickPrices(minPrice, minPrice + span).map((price) => ({ price, y: getY(price) })),
	};
}

export function findNearestPoint(points, x) {
	return points.reduce((nearest, point) =>
		Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
	);
}
