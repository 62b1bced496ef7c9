export type AlertsErrorCode = never;
