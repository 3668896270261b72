import {
	addCalendarDays,
	BUSINESS_TIME_ZONE,
	countCalendarDays,
	getCalendarDate,
	getFrontMonth,
	getPreviousTradingDay,
	getWallClock,
	listContractMonths,
	listTradingDays,
	PRICE_HISTORY_DAY_COUNT,
	SESSION_CLOSE_TIME,
} from "@levee/domain";

const CONTRACT_COUNT = 6;
const SESSION_OPEN_TIME = "08:30";
const BASE_PRICE = 13.9;
const CARRY_PER_CONTRACT = 0.17;
const TICKS_PER_DOLLAR = 200;
// The farthest contract has not traded for this many trading days, so it shows as Delayed.
const FAR_CONTRACT_IDLE_DAY_COUNT = 4;

function getChicagoInstant(date, time) {
	const wallMs = Date.parse(`${date}T${time}Z`);
	return wallMs - (getWallClock(wallMs, BUSINESS_TIME_ZONE).getTime() - wallMs);
}

/** Returns the price in ticks: a trend with daily noise, the same on every call. */
function calculatePriceTicks(contractIndex, date) {
	const day = countCalendarDays("2000-01-01", date);
	const trend = 0.5 * Math.sin(day / 17) + 0.12 * Math.sin(day / 2.3);
	const noise = 0.05 * Math.sin(day * 2.1) + 0.03 * Math.sin(day * 5.3 + contractIndex * 2);
	const price = BASE_PRICE + CARRY_PER_CONTRACT * contractIndex + trend + noise;
	return Math.round(price * TICKS_PER_DOLLAR);
}

/** Returns each contract's quotes, one per day session that has opened, oldest first. */
function buildContractHistories(nowMs) {
	const today = getCalendarDate(nowMs, BUSINESS_TIME_ZONE);
	const dates = listTradingDays(addCalendarDays(today, -PRICE_HISTORY_DAY_COUNT), today).filter(
		(date) => getChicagoInstant(date, SESSION_OPEN_TIME) <= nowMs,
	);
	return listContractMonths(getFrontMonth(nowMs), CONTRACT_COUNT).map((contractMonth, index) => {
		const isFarthest = index === CONTRACT_COUNT - 1;
		return (isFarthest ? dates.slice(0, -FAR_CONTRACT_IDLE_DAY_COUNT) : dates).map((date) => {
			const priceTicks = calculatePriceTicks(index, date);
			const previousTicks = calculatePriceTicks(index, getPreviousTradingDay(date));
			return {
				contractMonth,
				price: priceTicks / TICKS_PER_DOLLAR,
				change: (priceTicks - previousTicks) / TICKS_PER_DOLLAR,
				quotedAt: Math.min(getChicagoInstant(date, SESSION_CLOSE_TIME), nowMs),
			};
		});
	});
}

/** A FuturesSource of sample prices. `listHistory()` adds the 30 days behind them, for the seed. */
export function createFakeFuturesSource({ getNowMs }) {
	return {
		quotes: async () => buildContractHistories(getNowMs()).map((quotes) => quotes.at(-1)),
		listHistory: () => buildContractHistories(getNowMs()).flat(),
	};
}
