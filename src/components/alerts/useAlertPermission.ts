import { use, useEffect, useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import type { PermissionStatus } from '@/platform/PermissionStatus';
import { setAlertsEnabled } from '@/services/alerts/alertSettings';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useDependencies } from '../contexts';
import { useCommand } from '../data/useCommand';
import { useIsAppActive } from '../useIsAppActive';

/** permission is null until known, and is read again when the app returns from the system settings. */
export function useAlertPermission() {
  const { t } = useLocalization();
  const { notifications } = useDependencies();
  const isAppActive = useIsAppActive();
  const reportError = use(ErrorReporterContext);
  const saveIsEnabled = useCommand(setAlertsEnabled);
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isAppActive) notifications.getPermission().then(setPermission, reportError);
  }, [isAppActive, notifications, reportError]);

  async function updateAlertPreference(isEnabled: boolean) {
    if (isEnabled) setPermission(await notifications.requestPermission(t('alerts.channelName')));
    await saveIsEnabled(isEnabled);
  }

  return { permission, updateAlertPreference };
}
