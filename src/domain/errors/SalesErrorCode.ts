export type SalesErrorCode = never;
