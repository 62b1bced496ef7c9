export type SellErrorCode = 'scanDuringEntry' | 'scalePrefixInUse';
