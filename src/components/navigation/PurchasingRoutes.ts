export type PurchasingRoutes = {
  ReceiveDelivery: { supplierId: string } | undefined;
  SupplierReturn: { supplierId: string };
  Deliveries: { supplierId: string } | undefined;
  /** documentId identifies a delivery or a supplier return. */
  DeliveryDetail: { documentId: string };
  Suppliers: undefined;
  SupplierDetail: { supplierId: string };
  StockCount: undefined;
  StockCountReview: undefined;
  PriceChange: undefined;
  ReorderList: undefined;
};
