export * from "./forecast.js";
export * from "./packedJson.js";
export * from "./requests.js";
export * from "./thresholds.js";
