export type SellErrorCode = never;
