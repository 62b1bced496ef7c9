export type SellRoutes = {
  Sell: undefined;
  Payment: undefined;
  ScaleLabelSettings: undefined;
};
