import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';

import type { Scenario } from '../Scenario';

/** Matches the shift chip on Sell, and a row of the shift history, in every language. */
const TIME_PATTERN = /\d:\d\d/;

export const scenarios: Scenario[] = [
  {
    name: 'shift',
    shop: 'demo',
    async run(app, captureScreen) {
      await app.pressButton(TIME_PATTERN);
      await captureScreen('open');
      await app.pressButton(app.t('shift.cashOut'));
      await app.typeOnKeypad('1234567.89');
      await captureScreen('cash-out');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('shift.cashIn'));
      await app.typeOnKeypad('20');
      await captureScreen('cash-in');
      await app.pressButton(app.t('common.save'));

      await app.pressButton(app.t('shift.history'));
      await captureScreen('history');
      await app.pressButton(app.t('common.back'));

      await app.pressButton(app.t('shift.close'));
      await captureScreen('count');
      await app.typeOnKeypad('150');
      await app.pressButton(app.t('common.continue'));
      await app.typeText(
        app.t('common.note'),
        app.selectName('Wrong change|Yanlış para üstü|Cambio mal dado|خطأ في الباقي'),
      );
      await captureScreen('difference');
      await app.pressButton(app.t('shift.close'));
      await app.getControl('button', app.t('shift.exportPdf')).waitFor();
      await captureScreen('summary');
      await app.page.getByText(app.t('common.note'), { exact: true }).scrollIntoViewIfNeeded();
      await captureScreen('summary-end');
      await app.pressButton(app.t('common.done'));

      await app.pressButton(app.t('shift.open'));
      await app.getControl('heading', app.t('shift.openingFloat')).waitFor();
      await captureScreen('opening-float');
      await app.page.clock.setSystemTime(Date.now() + 40 * MILLISECONDS_PER_DAY);
      await app.pressButton(app.t('shift.open'));
      await app.getControl('heading', app.t('shift.dateCheck.title')).waitFor();
      await captureScreen('date-check');
      await app.pressButton(app.t('shift.dateCheck.confirm'));
      await app.pressButton(TIME_PATTERN);
      await captureScreen('no-sales');
    },
  },
];
