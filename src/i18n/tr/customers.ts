import type { customers as source } from '../en/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof source, 'tr'> = {
  errors: {},
};
