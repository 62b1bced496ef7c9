import type { shift as source } from '../en/shift';
import type { Translation } from '../Translation';

export const shift: Translation<typeof source, 'es'> = {
  errors: {},
};
