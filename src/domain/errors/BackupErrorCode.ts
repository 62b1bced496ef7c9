export type BackupErrorCode = never;
