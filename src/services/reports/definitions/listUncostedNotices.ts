import { sumBy } from 'es-toolkit/math';

import type { Money } from '@/domain/money';
import type { Localization } from '@/i18n/createLocalization';

import type { ReportNotice } from '../Report';

/** Warns that profit is overstated when any of sales has no cost. */
export function listUncostedNotices(
  sales: readonly { uncostedAmount: Money }[],
  t: Localization['t'],
): ReportNotice[] {
  const amount = sumBy(sales, (row) => row.uncostedAmount);
  return amount > 0 ? [{ tone: 'yellow', message: t('reports.notices.uncosted', { amount }) }] : [];
}
