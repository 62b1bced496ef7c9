export type SettingsRoutes = {
  Settings: undefined;
  VatRates: undefined;
  OwnerPin: undefined;
  About: undefined;
};
