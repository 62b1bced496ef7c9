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
      await app.pressButton(app.t('common.back'));
      for (const [stateName, label] of [
        ['upgrade', app.t('license.upgrade')],
        ['cash-rounding', app.t('settings.cashRounding')],
        ['business-name', app.t('settings.businessName')],
      ] as const) {
        await app.pressButton(label);
        await captureScreen(stateName);
        await app.pressButton(app.t('common.close'));
      }
      await app.pressButton(app.t('settings.alerts'));
      await captureScreen('alerts');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('settings.about.title'));
      await captureScreen('about');
      await app.pressButton(app.t('common.back'));

      await app.pressButton(app.t('settings.dataTransfer'));
      await captureScreen('transfer');
      await app.pressButton(app.t('transfer.receive'));
      await app.scanCode('https://example.com', 'qr');
      await captureScreen('transfer-foreign-code');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('transfer.send'));
      await app.getControl('button', app.t('transfer.showCode')).waitFor();
      await captureScreen('transfer-estimate');
      await app.pressButton(app.t('transfer.showCode'));
      await captureScreen('transfer-frames');
      await app.pressButton(app.t('common.back'));

      await app.pressButton(app.t('settings.pin.title'));
      await captureScreen('pin');
      await app.pressButton(app.t('settings.pin.set'));
      await app.typeOnKeypad('48214821');
      await captureScreen('pin-recovery-code');
      await app.pressButton(app.t('settings.pin.recoveryCodeSaved'));
      await app.pressButton(app.t('settings.pin.lock'));
      await app.getControl('searchbox', app.t('sell.search')).waitFor();
      await app.openTab('Settings');
      await captureScreen('staff-mode');
      await app.pressButton(app.t('settings.pin.unlock'));
      await app.typeOnKeypad('000048');
      await captureScreen('pin-incorrect');
    },
  },
];
