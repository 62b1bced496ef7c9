export type SettingsErrorCode =
  | 'businessAlreadyExists'
  | 'currencyExponentMismatch'
  | 'vatRateAlreadyExists'
  | 'vatRateIsDefault'
  | 'vatRateInUse';
