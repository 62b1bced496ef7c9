import type { license as source } from '../en/license';
import type { Translation } from '../Translation';

export const license: Translation<typeof source, 'es'> = {
  errors: {},
};
