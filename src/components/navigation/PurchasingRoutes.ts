export type PurchasingRoutes = {
  ReceiveDelivery: undefined;
  DeliveryDetail: { documentId: string };
  Suppliers: undefined;
  SupplierDetail: { supplierId: string };
  StockCount: undefined;
  PriceChange: undefined;
  ReorderList: undefined;
};
