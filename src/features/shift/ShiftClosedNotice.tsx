import { useNavigation } from '@react-navigation/native';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { useIsOwnerDevice } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { Notice } from '@/ui/Notice';

/** Prompts for a copy of the closed shift off this phone: a sync, or an overdue backup on the owner's phone. */
export function ShiftClosedNotice() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwnerDevice = useIsOwnerDevice();
  if (isOwnerDevice) return <BackupReminder />;
  return (
    <Notice
      tone="blue"
      message={t('shift.syncPrompt')}
      action={{ label: t('shift.sync'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
