export * from "./growerSchemas.js";
export * from "./invoices.js";
export * from "./invoiceSchemas.js";
export * from "./productSchemas.js";
export * from "./staffSearch.js";
