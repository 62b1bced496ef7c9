import type { stock as source } from '../en/stock';
import type { Translation } from '../Translation';

export const stock: Translation<typeof source, 'ar'> = {
  errors: {},
};
