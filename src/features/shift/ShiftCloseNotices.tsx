import { useNavigation } from '@react-navigation/native';

import { useBusiness, useServiceContext } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { Notice } from '@/ui/Notice';

export function ShiftCloseNotices() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwnerDevice = useBusiness().ownerDeviceId === useServiceContext().deviceId;
  if (isOwnerDevice) return null;
  return (
    <Notice
      tone="blue"
      message={t('shift.syncPrompt')}
      action={{ label: t('shift.sync'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
