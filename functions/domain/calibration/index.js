export * from "./calibrationSchemas.js";
export * from "./drills.js";
export * from "./runTime.js";
export * from "./seedingRate.js";
export * from "./seedWeight.js";
