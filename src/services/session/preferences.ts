import * as v from 'valibot';

import { LANGUAGES } from '@/domain/language';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { runInTransaction } from '../writePath/runInTransaction';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = v.object({
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  theme: v.picklist(THEME_PREFERENCES),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

const PREFERENCES: LocalValue<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  defaultValue: { language: null, theme: 'system' },
};

export function getPreferences(context: ServiceContext): Promise<Preferences> {
  return readLocalValue(context, PREFERENCES);
}

export function updatePreferences(context: ServiceContext, patch: Partial<Preferences>): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await writeLocalValue(transaction, PREFERENCES, { ...(await getPreferences(transaction)), ...patch });
  });
}
