export type BackupRoutes = {
  Backup: undefined;
  RecoveryGuide: undefined;
};
