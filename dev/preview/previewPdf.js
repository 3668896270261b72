export const previewPdf = {};
