export const VALIDATION_ERROR_CODES = [
  'inputInvalid',
  'valueRequired',
  'textTooLong',
  'numberInvalid',
  'numberNegative',
  'numberNotPositive',
  'numberTooLarge',
  'dateInvalid',
  'scalePrefixInvalid',
  'scaleLayoutTooLong',
] as const;

export type CommonErrorCode =
  | (typeof VALIDATION_ERROR_CODES)[number]
  | 'storageFull'
  | 'databaseCorrupt'
  | 'databaseTooNew'
  | 'operationCanceled'
  | 'ownerRoleRequired'
  | 'proRequired'
  | 'productLimitReached'
  | 'barcodeInUse'
  | 'categoryNameInUse'
  | 'batchesExceedQuantity'
  | 'shiftNotOpen'
  | 'shiftAlreadyOpen'
  | 'dateConfirmationRequired'
  | 'discountExceedsTotal'
  | 'paymentsDoNotMatchTotal'
  | 'tenderedBelowAmount'
  | 'customerRequired'
  | 'creditLimitExceeded';
