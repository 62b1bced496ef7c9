export type CustomersErrorCode =
  | 'paymentExceedsBalance'
  | 'paymentAlreadyReversed'
  | 'documentNotPayment'
  | 'writeOffExceedsBalance'
  | 'balanceUnchanged'
  | 'balanceNotZero';
