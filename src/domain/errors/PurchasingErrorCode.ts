export type PurchasingErrorCode =
  'supplierRequired' | 'lineProductArchived' | 'countedProductUntracked' | 'productOutsideCount';
