import type { StockFilter } from '@/domain/stockStatus';
import type { ScheduledNotification } from '@/platform/Notifications';
import type { PermissionStatus } from '@/platform/PermissionStatus';

const IOS_PENDING_LIMIT = 64;

/** Stores the schedule instead of delivering it. Like iOS, it silently drops what exceeds the limit. */
export function createFakeNotifications() {
  const tapListeners = new Set<(stockFilter: StockFilter) => void>();
  let permission: PermissionStatus = 'requestable';
  let pendingNotifications: ScheduledNotification[] = [];

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') permission = 'granted';
      return permission;
    },
    async replaceSchedule(notifications: readonly ScheduledNotification[]) {
      pendingNotifications = notifications.slice(0, IOS_PENDING_LIMIT);
    },
    subscribeToTaps(listener: (stockFilter: StockFilter) => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    setPermission(nextPermission: PermissionStatus) {
      permission = nextPermission;
    },
    getPendingNotifications: () => pendingNotifications,
    simulateTap({ stockFilter }: ScheduledNotification) {
      for (const listener of tapListeners) listener(stockFilter);
    },
  };
}
