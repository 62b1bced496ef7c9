export type PurchasingErrorCode = 'supplierRequired' | 'countedProductUntracked' | 'productOutsideCount';
