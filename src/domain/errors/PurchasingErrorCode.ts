export type PurchasingErrorCode = 'supplierRequired';
