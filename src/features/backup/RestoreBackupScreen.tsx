import { useServiceContext } from '@/components/contexts';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';

import { RestoreFlow } from './RestoreFlow';

export function RestoreBackupScreen({ route, navigation }: ScreenProps<'RestoreBackup'>) {
  const { t } = useLocalization();
  const context = useServiceContext();
  return (
    <Screen title={t('backup.restore.title')}>
      <RestoreFlow liveContext={context} source={route.params} onCancel={() => navigation.goBack()} />
    </Screen>
  );
}
