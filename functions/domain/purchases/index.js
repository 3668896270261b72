export * from "./invoices.js";
export * from "./invoiceSchemas.js";
export * from "./productSchemas.js";
