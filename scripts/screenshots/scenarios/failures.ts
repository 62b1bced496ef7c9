import { restartWithFailingStatements } from '../restartWithFailingStatements';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'failures',
    shop: 'demo',
    async run(app, captureScreen) {
      const { t } = app;
      await app.page.evaluate(`{
        const { wakeLock } = devControls.dependencies;
        const { acquire } = wakeLock;
        wakeLock.acquire = () => {
          wakeLock.acquire = acquire;
          throw new Error('Wake lock unavailable');
        };
        undefined;
      }`);
      await app.pressButton(app.selectName('Baguette|Ekmek|Barra de pan|خبز عربي'));
      await captureScreen('render');
      await app.pressButton(t('common.retry'));
      await app.getControl('button', t('sell.charge')).waitFor();

      await restartWithFailingStatements(app, /^insert into document/, 'database or disk is full');
      await app.pressButton(t('sell.charge'));
      await app.pressButton(t('sell.completeSale'));
      await captureScreen('storage-full');

      await restartWithFailingStatements(app, /^\s*select.*partyBalance/s, 'disk I/O error');
      await app.openTab('Customers');
      await captureScreen('load');
    },
  },
];
