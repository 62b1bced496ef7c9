import { useNavigation } from '@react-navigation/native';

import { useBusiness, useServiceContext } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { Notice } from '@/ui/Notice';

/** Renders nothing on the owner's phone, also while it is in staff mode. */
export function SyncPrompt() {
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
