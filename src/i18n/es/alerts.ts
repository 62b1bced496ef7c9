import type { alerts as source } from '../en/alerts';
import type { Translation } from '../Translation';

export const alerts: Translation<typeof source, 'es'> = {
  errors: {},
};
