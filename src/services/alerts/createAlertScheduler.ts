import { isEqual } from 'es-toolkit/predicate';
import { Mutex } from 'es-toolkit/promise';

import type { Localization } from '@/i18n/createLocalization';
import type { Notifications, ScheduledNotification } from '@/platform/Notifications';

import { getAlertSettings } from './alertSettings';
import { planStockAlerts } from './planStockAlerts';
import type { ServiceContext } from '../ServiceContext';

/** Returns a function that brings the pending notifications up to date. Its calls run one at a time. */
export function createAlertScheduler(context: ServiceContext, notifications: Notifications) {
  const mutex = new Mutex();
  let scheduledAlerts: ScheduledNotification[] | null = null;

  return async function updateSchedule(t: Localization['t']): Promise<void> {
    await mutex.acquire();
    try {
      const { isEnabled } = await getAlertSettings(context);
      const isPermitted = (await notifications.getPermission()) === 'granted';
      const alerts = isEnabled && isPermitted ? await planStockAlerts(context, t) : [];
      if (isEqual(alerts, scheduledAlerts)) return;
      scheduledAlerts = null;
      await notifications.replaceSchedule(alerts, t('alerts.channelName'));
      scheduledAlerts = alerts;
    } finally {
      mutex.release();
    }
  };
}
