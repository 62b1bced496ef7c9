import type { stock as source } from '../en/stock';
import type { Translation } from '../Translation';

export const stock: Translation<typeof source, 'ar'> = {
  errors: {
    lossExceedsStock: 'هذا أكثر من الكمية الموجودة في المخزون',
    categoryNotEmpty: 'انقل أصناف هذه الفئة إلى فئة أخرى أولًا',
  },
};
