export type AlertsErrorCode = 'alertSchedulingFailed';
