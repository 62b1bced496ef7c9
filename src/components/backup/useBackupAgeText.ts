import { useLocalization } from '@/i18n/useLocalization';
import { getBackupStatus } from '@/services/backup/backupStatus';

import { useServiceQuery } from '../data/useServiceQuery';

/** Returns the age of the last exported backup, such as "3 days ago"; empty while it loads. */
export function useBackupAgeText(): string {
  const { t } = useLocalization();
  const { data: status } = useServiceQuery(getBackupStatus);
  if (!status) return '';
  if (status.exportedAt === null) return t('backup.age.never');
  if (status.elapsedDayCount === 0) return t('common.today');
  if (status.elapsedDayCount === 1) return t('common.yesterday');
  return t('backup.age.daysAgo', { count: status.elapsedDayCount });
}
