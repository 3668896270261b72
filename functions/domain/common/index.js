export * from "./calendarDates.js";
export * from "./durations.js";
export * from "./money.js";
export * from "./schemas.js";
export * from "./searchTerms.js";
export * from "./typedValues.js";
