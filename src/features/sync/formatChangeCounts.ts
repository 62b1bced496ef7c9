import type { Localization } from '@/i18n/createLocalization';
import type { ChangeCount } from '@/services/sync/summarizeMerge';

/** Returns text such as "148 sales, 3 payments". */
export function formatChangeCounts(changeCounts: readonly ChangeCount[], t: Localization['t']): string {
  const [firstCount] = changeCounts;
  if (!firstCount) return t('sync.nothingNew');
  if (firstCount.kind === 'other') return t('sync.changeCount', { count: firstCount.count });
  return changeCounts
    .map(({ kind, count }) => t(`sync.changes.${kind}`, { count }))
    .join(`${t('sync.listSeparator')} `);
}
