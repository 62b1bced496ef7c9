import type { transfer as source } from '../en/transfer';
import type { Translation } from '../Translation';

export const transfer: Translation<typeof source, 'tr'> = {
  errors: {},
};
