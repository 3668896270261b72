export * from "./cashBids.js";
export * from "./contracts.js";
export { calculateBushelPrice } from "./prices.js";
export * from "./quotes.js";
export { getPreviousTradingDay, isQuoteDelayed, listTradingDays } from "./tradingCalendar.js";
