export type SalesErrorCode = 'saleAlreadyVoided' | 'saleHasRefund' | 'saleOutsideShift' | 'refundExceedsSale';
