import type { reports as source } from '../en/reports';
import type { Translation } from '../Translation';

export const reports: Translation<typeof source, 'tr'> = {
  errors: {},
};
