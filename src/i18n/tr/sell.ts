import type { sell as source } from '../en/sell';
import type { Translation } from '../Translation';

export const sell: Translation<typeof source, 'tr'> = {
  search: 'Ad ya da barkod ara',
  createProduct: 'Ürün oluştur',
  salePrice: 'Satış fiyatı',
  inStock: 'Stokta {{quantity}}',
  typePrice: 'Fiyat yazın',
  errors: {},
};
