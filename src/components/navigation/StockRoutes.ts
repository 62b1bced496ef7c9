export type StockRoutes = {
  Stock: { filter: 'all' | 'low' | 'out' | 'expiring' | 'expired' } | undefined;
  ProductDetail: { productId: string };
  ProductForm: { productId?: string; barcode?: string } | undefined;
};
