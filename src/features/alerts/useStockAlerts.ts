import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import { useDebouncedDataVersion } from '@/components/data/useDebouncedDataVersion';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { useIsAppActive } from '@/components/useIsAppActive';
import { DomainError } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import { getAlertSettings } from '@/services/alerts/alertSettings';
import { createAlertScheduler } from '@/services/alerts/createAlertScheduler';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

/** Keeps the notification schedule current, and opens the Stock filter of a tapped notification. */
export function useStockAlerts(): void {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { notifications } = useDependencies();
  const context = useServiceContext();
  const reportError = use(ErrorReporterContext);
  const [updateSchedule] = useState(() => createAlertScheduler(context, notifications));
  const { data: settings } = useServiceQuery(getAlertSettings);
  const dataVersion = useDebouncedDataVersion();
  // Leaving the app flushes a debounced change; returning picks up a new time zone or permission.
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (dataVersion === null) return;
    updateSchedule(t).catch((error: unknown) =>
      reportError(new DomainError('alertSchedulingFailed', { cause: String(error) })),
    );
  }, [dataVersion, isAppActive, reportError, settings, t, updateSchedule]);

  useEffect(
    () =>
      notifications.subscribeToTaps((filter) => {
        navigation.navigate(
          'Tabs',
          { screen: 'StockTab', params: { screen: 'Stock', params: { filter }, pop: true } },
          { pop: true },
        );
      }),
    [navigation, notifications],
  );
}
