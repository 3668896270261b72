export * from "./boundary.js";
export * from "./fieldAcres.js";
export * from "./schemas.js";
export * from "./sortOrder.js";
