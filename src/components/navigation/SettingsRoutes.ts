export type SettingsRoutes = {
  Settings: undefined;
  VatRates: undefined;
  About: undefined;
};
