export const pdfService = {};
