export * from "./phoneNumbers.js";
export * from "./schemas.js";
