import type { StockFilter } from '@/domain/stockStatus';

export type StockRoutes = {
  Stock: { filter: StockFilter } | undefined;
  ProductDetail: { productId: string };
  /** Edits productId, or creates a product with barcode and initialName filled in. */
  ProductForm: { productId?: string; barcode?: string; initialName?: string } | undefined;
  StockAdjust: { productId: string };
  Categories: undefined;
  ArchivedProducts: undefined;
};
