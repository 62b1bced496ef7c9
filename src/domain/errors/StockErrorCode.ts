export type StockErrorCode = 'lossExceedsStock' | 'categoryNotEmpty';
