import type { sell as source } from '../en/sell';
import type { Translation } from '../Translation';

export const sell: Translation<typeof source, 'ar'> = {
  search: 'ابحث بالاسم أو الباركود',
  createProduct: 'إنشاء صنف',
  salePrice: 'سعر البيع',
  inStock: 'في المخزون {{quantity}}',
  typePrice: 'اكتب السعر',
  errors: {},
};
