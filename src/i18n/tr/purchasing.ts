import type { purchasing as source } from '../en/purchasing';
import type { Translation } from '../Translation';

export const purchasing: Translation<typeof source, 'tr'> = {
  errors: {},
};
