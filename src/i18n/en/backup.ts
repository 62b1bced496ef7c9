export const backup = {
  errors: {
    backupUnrecognized: 'This file is not a backup from this app.',
    backupDamaged: 'This backup is damaged or incomplete. Download or send it again, or use another one.',
    backupTooNew: 'This backup was made by a newer version of the app. Update the app to restore it.',
    backupTooLarge: 'This file is too large. A backup can be up to {{limitMegabytes, integer}} MB.',
    backupInflatesTooFar: 'This file unpacks to more data than a backup can hold.',
    backupInconsistent: 'The records in this backup don’t agree with each other. Use another backup.',
    backupIsStaffCopy: 'This is a copy for a staff phone. Only the owner’s backup can be restored.',
    staffCopyMismatch: 'This copy was not made for this phone. Ask the owner to invite it again.',
    backupDirectoryUnavailable:
      'The backup could not be saved in {{directoryName}}. Check that there is room, or choose the folder again.',
  },
};
