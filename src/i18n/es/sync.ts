import type { sync as source } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof source, 'es'> = {
  unnamedDevice: 'Teléfono {{code}}',
  errors: {},
};
