export type SalesRoutes = {
  SalesHistory: undefined;
  /** saleId is the document id of a sale, refund or void. */
  SaleDetail: { saleId: string };
  Refund: { saleId: string };
  ReceiptSettings: undefined;
};
