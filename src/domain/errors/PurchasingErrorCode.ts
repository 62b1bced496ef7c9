export type PurchasingErrorCode =
  'supplierRequired' | 'supplierArchived' | 'countedProductUntracked' | 'productOutsideCount';
