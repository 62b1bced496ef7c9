import * as ExpoNotifications from 'expo-notifications';

import { STOCK_FILTERS } from '@/domain/stockStatus';

import type { Notifications } from '../Notifications';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'stockAlerts';

/** Does nothing on iOS. */
function upsertChannel(name: string) {
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

// While the app is open, a notification goes silently to the list, so that it never interrupts a sale.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const expoNotifications: Notifications = {
  getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android shows the permission prompt only after a channel exists.
    await upsertChannel(channelName);
    return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
  },

  async replaceSchedule(notifications, channelName) {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    if (notifications.length > 0) await upsertChannel(channelName);
    for (const { deliverAt, title, body, stockFilter } of notifications) {
      await ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, data: { stockFilter } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
      const stockFilter = STOCK_FILTERS.find(
        (filter) => filter === response?.notification.request.content.data?.stockFilter,
      );
      if (!stockFilter) return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(stockFilter);
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
