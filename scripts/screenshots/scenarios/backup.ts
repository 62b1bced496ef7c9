import { readFile } from 'node:fs/promises';

import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';

import type { PreviewApp } from '../../browser/PreviewApp';
import { restartWithFailingStatements } from '../restartWithFailingStatements';
import type { Scenario } from '../Scenario';

async function openBackupScreen(app: PreviewApp) {
  await app.openTab('Settings');
  await app.pressButton(app.t('settings.backup'));
}

function pickBackupFile(app: PreviewApp, buffer: Buffer) {
  return app.pickFile({ name: 'shop-backup.zip', buffer }, () => app.pressButton(app.t('backup.pickFile')));
}

export const scenarios: Scenario[] = [
  {
    name: 'backup-guide',
    shop: 'none',
    async run(app, captureScreen) {
      await app.getControl('link', app.t('settings.welcome.restore')).click();
      await captureScreen('steps');
      await pickBackupFile(app, Buffer.from('PK truncated'));
      await captureScreen('damaged-file');
    },
  },
  {
    name: 'backup',
    shop: 'demo',
    async run(app, captureScreen) {
      await openBackupScreen(app);
      await captureScreen('first-use');
      const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.pressButton(app.t('backup.create')),
      ]);
      await captureScreen('saved-question');
      await app.pressButton(app.t('backup.saved'));

      await pickBackupFile(app, await readFile(await download.path()));
      await captureScreen('checking');
      await app.getControl('button', app.t('backup.restore.replace')).waitFor();
      await captureScreen('review');
      await app.pressButton(app.t('backup.restore.replace'));

      await openBackupScreen(app);
      await app.getControl('switch', new RegExp(app.t('backup.automatic.title'))).click();
      await app.getControl('button', app.t('backup.automatic.directory')).waitFor();
      await captureScreen('automatic');
      await app.setLocalValue('lastBackupExportTime', Date.now() - 12 * MILLISECONDS_PER_DAY);
      await app.setLocalValue('backupDirectory', { uri: 'downloads', name: 'Downloads', hasFailed: true });
      await captureScreen('overdue');
      await app.pressButton(app.t('common.back'));
      await app.getControl('button', app.t('backup.reminder.action')).scrollIntoViewIfNeeded();
      await captureScreen('reminder');

      await restartWithFailingStatements(app, /./, 'file is not a database');
      await captureScreen('startup-error');
      await app.pressButton(app.t('backup.recovery.otherSource'));
      await captureScreen('start-again');
      await app.pressButton(app.t('common.cancel'));
      await app.pressButton(app.t('backup.localCopies.safetyCopy'));
      await app.getControl('button', app.t('common.confirm')).waitFor();
      await captureScreen('recovery-review');
      await app.pressButton(app.t('common.confirm'));
      await app.openTab('Settings');
    },
  },
];
