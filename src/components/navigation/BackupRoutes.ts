import type { RestoreSource } from '@/services/backup/restore';

export type BackupRoutes = {
  Backup: undefined;
  RecoveryGuide: undefined;
  RestoreBackup: RestoreSource;
};
