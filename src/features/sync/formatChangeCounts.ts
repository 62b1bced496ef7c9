import type { Localization } from '@/i18n/createLocalization';
import type { ChangeCount } from '@/services/sync/summarizeMerge';

/** Returns text such as "148 sales, 3 payments". */
export function formatChangeCounts(changeCounts: readonly ChangeCount[], t: Localization['t']): string {
  if (changeCounts.length === 0) return t('sync.nothingNew');
  return changeCounts
    .map(({ kind, count }) => t(`sync.changes.${kind}`, { count }))
    .join(`${t('sync.listSeparator')} `);
}
