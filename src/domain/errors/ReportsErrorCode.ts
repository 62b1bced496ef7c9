export type ReportsErrorCode = 'pdfRowLimitExceeded';
