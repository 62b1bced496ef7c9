import type { stock as source } from '../en/stock';
import type { Translation } from '../Translation';

export const stock: Translation<typeof source, 'es'> = {
  errors: {
    lossExceedsStock: 'Es más de lo que hay en existencias',
    categoryNotEmpty: 'Primero pasa los productos de esta categoría a otra',
  },
};
