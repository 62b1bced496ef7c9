export type PurchasingErrorCode = never;
