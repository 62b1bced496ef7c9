import type { stock as source } from '../en/stock';
import type { Translation } from '../Translation';

export const stock: Translation<typeof source, 'tr'> = {
  errors: {
    lossExceedsStock: 'Stoktaki miktardan fazla',
    categoryNotEmpty: 'Önce bu kategorideki ürünleri başka bir kategoriye taşıyın',
  },
};
