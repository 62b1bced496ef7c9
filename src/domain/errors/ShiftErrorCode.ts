export type ShiftErrorCode = never;
