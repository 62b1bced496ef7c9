export type StockErrorCode = never;
