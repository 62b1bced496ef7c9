import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'onboarding',
    shop: 'none',
    async run(app, captureScreen) {
      await captureScreen('welcome');
      await app.pressButton(app.t('settings.createBusiness'));
      await captureScreen('form');
      await app.pressButton(app.t('settings.createBusiness'));
      await captureScreen('form-error');
      await app.pressButton(app.t('settings.currency'));
      await captureScreen('currency');
      await app.selectOption(/EUR/);
      await app.pressButton(app.t('settings.defaultVatRate'));
      await app.typeOnKeypad('21');
      await captureScreen('vat-rate');
    },
  },
  {
    name: 'settings',
    shop: 'demo',
    async run(app, captureScreen) {
      await app.openTab('Settings');
      await captureScreen('list');
      await app.pressButton(app.t('settings.language'));
      await captureScreen('language');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('settings.vatRates'));
      await captureScreen('vat-rates');
    },
  },
];
