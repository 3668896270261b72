export * from "./claimRules.js";
export * from "./rebateProgress.js";
export * from "./rebateSchemas.js";
