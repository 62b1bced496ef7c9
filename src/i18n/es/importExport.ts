import type { importExport as source } from '../en/importExport';
import type { Translation } from '../Translation';

export const importExport: Translation<typeof source, 'es'> = {
  errors: {},
};
