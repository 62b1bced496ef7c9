export const sell = {
  search: 'Search name or barcode',
  createProduct: 'Create product',
  salePrice: 'Sale price',
  inStock: '{{quantity}} in stock',
  typePrice: 'Type a price',
  errors: {},
};
