export interface Links {
  /** Rejects when no installed app handles url. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Returns the deep link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports deep links that arrive while the app runs. Returns the unsubscribe function. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
}
