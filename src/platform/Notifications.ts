import type { StockFilter } from '@/domain/stockStatus';

import type { PermissionStatus } from './PermissionStatus';

export interface ScheduledNotification {
  /** Epoch milliseconds. */
  deliverAt: number;
  title: string;
  body: string;
  /** The filter that a tap opens. */
  stockFilter: StockFilter;
}

/** channelName labels the notification channel in Android's settings. */
export interface Notifications {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: (channelName: string) => Promise<PermissionStatus>;
  /** Replaces every pending notification. iOS keeps at most 64. */
  replaceSchedule: (notifications: readonly ScheduledNotification[], channelName: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (stockFilter: StockFilter) => void) => () => void;
}
