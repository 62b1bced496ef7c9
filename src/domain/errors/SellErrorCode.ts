export type SellErrorCode = 'scalePrefixInUse';
