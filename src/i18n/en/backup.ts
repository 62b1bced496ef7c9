export const backup = {
  ownerOnly: 'Backups are made and restored on the owner’s phone.',
  lastBackup: 'Last backup',
  overdue: 'Overdue',
  age: {
    never: 'None yet',
    daysAgo_one: '{{count}} day ago',
    daysAgo_other: '{{count, integer}} days ago',
  },
  explanation:
    'One file holds your whole shop. Keep it in Drive, email or a chat with yourself, in case this phone is lost. Anyone who has the file can read it.',
  create: 'Back up now',
  creating: 'Creating the backup',
  savedQuestion: 'Did you save or send the backup file?',
  saved: 'Yes',
  notSaved: 'No',
  pickFile: 'Pick backup file',
  pickFileHint: 'Nothing changes until you confirm',
  automatic: {
    title: 'Automatic backup',
    hint: 'To a folder, after every shift',
    directory: 'Folder',
  },
  reminder: {
    overdue_one: 'No backup for {{count}} day.',
    overdue_other: 'No backup for {{count, integer}} days.',
    automaticFailed: 'The automatic backup failed.',
    action: 'Back up',
  },
  localCopies: {
    title: 'Copies on this phone',
    safetyCopy: 'Before the last restore',
    snapshot: 'Copy from shift close',
  },
  guide: {
    title: 'Restore your business',
    find: {
      title: 'Find your latest backup',
      hint: 'A zip file with “backup” in its name, in your Drive, email or chats.',
    },
    pick: {
      title: 'Pick it, or scan your old phone',
      hint: 'The old phone shows its QR under Settings, Data transfer.',
    },
    confirm: {
      title: 'Check and confirm',
      hint: 'Your products, sales and debts come back, and this becomes the owner’s phone.',
    },
    spreadsheetHint: 'Only have a product list? Pick the CSV or Excel file to start a new business with it.',
    scanTransfer: 'Scan transfer QR from the other device',
  },
  restore: {
    title: 'Restore',
    checking: 'Checking the backup',
    failed: 'This can’t be restored',
    nothingChanged: 'Nothing on this phone was changed.',
    chooseAnother: 'Choose another backup',
    counts: '{{products}}, {{customers}}',
    customerCount_one: '{{count}} customer',
    customerCount_other: '{{count, integer}} customers',
    savedAt: 'Saved',
    sales: 'Sales',
    noLostSales: 'This phone has no newer sales.',
    lostSales_one: '{{count}} newer sale on this phone would be lost.',
    lostSales_other: '{{count, integer}} newer sales on this phone would be lost.',
    otherBusiness:
      'This is a different business. It would replace {{businessName}} and all its sales ({{saleCount, integer}}).',
    safetyCopyHint:
      'This replaces everything on this phone. A safety copy is kept, and you can go back to it under Backup and restore.',
    laterRecordsHint: 'Anything recorded after this date is not included.',
    replace: 'Replace my data',
    done: 'Your data is restored',
  },
  recovery: {
    otherSource: 'From a file or another phone',
    otherSourceMessage:
      'The app starts again at the welcome screen, where you can restore a backup or join by invitation. The damaged file is kept on this phone.',
  },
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
