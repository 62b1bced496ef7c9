export type TransferErrorCode =
  'transferCodeForeign' | 'transferVersionTooNew' | 'transferDamaged' | 'transferIdMismatch';
