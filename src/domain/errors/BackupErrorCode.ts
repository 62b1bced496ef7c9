export type BackupErrorCode =
  | 'backupUnrecognized'
  | 'backupDamaged'
  | 'backupTooNew'
  | 'backupTooLarge'
  | 'backupInflatesTooFar'
  | 'backupInconsistent'
  | 'backupIsStaffCopy'
  | 'staffCopyMismatch'
  | 'backupDirectoryUnavailable';
