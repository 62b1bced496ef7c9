export type SettingsErrorCode =
  | 'businessAlreadyExists'
  | 'currencyExponentMismatch'
  | 'pinNotSet'
  | 'pinMismatch'
  | 'pinIncorrect'
  | 'pinLocked'
  | 'vatRateAlreadyExists'
  | 'vatRateIsDefault'
  | 'vatRateInUse';
