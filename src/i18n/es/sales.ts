import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'es'> = {
  errors: {},
};
