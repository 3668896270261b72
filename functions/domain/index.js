export * from "./accounts/index.js";
export * from "./calibration/index.js";
export * from "./common/index.js";
export * from "./farms/index.js";
export * from "./markets/index.js";
export * from "./purchases/index.js";
export * from "./rebates/index.js";
export * from "./weather/index.js";
