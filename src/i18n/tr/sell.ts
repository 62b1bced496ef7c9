import type { sell as source } from '../en/sell';
import type { Translation } from '../Translation';

export const sell: Translation<typeof source, 'tr'> = {
  errors: {},
};
