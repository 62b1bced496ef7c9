import type { Account } from '@/domain/ledger';
import type { Localization } from '@/i18n/createLocalization';

import type { ReportRow } from '../Report';

/** Returns the label and the link of a row that stands for one account. */
export function createAccountRow(account: Account, t: Localization['t']): ReportRow {
  return { accountName: t(`reports.accounts.${account}`), link: { type: 'account', account } };
}
