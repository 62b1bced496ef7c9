export type AlertsRoutes = {
  AlertSettings: undefined;
};
