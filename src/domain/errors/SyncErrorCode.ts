export type SyncErrorCode = never;
