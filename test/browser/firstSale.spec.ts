import { expect, test } from '@playwright/test';

import { PreviewApp } from '../../scripts/browser/PreviewApp';

for (const language of ['en', 'ar']) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('the first sale of a new shop persists across a reload', async ({ page }) => {
      const app = new PreviewApp(page, language);
      const { t } = app;
      await app.open('/');
      await app.pressButton(t('settings.createBusiness'));
      await app.typeText(t('settings.businessName'), 'Corner shop');
      await app.pressButton(t('settings.createBusiness'));
      await app.pressButton(t('shift.open'));
      await app.typeOnKeypad('100');
      await app.pressButton(t('shift.open'));

      await app.pressButton(t('common.scanner.scan'));
      await app.scanCode('8410000000023');
      await app.pressButton(t('sell.createProduct'));
      await app.typeText(t('common.name'), 'Milk');
      await app.typeOnKeypad('1.19');
      await app.pressButton(t('common.save'));
      await app.pressButton(t('sell.charge'));
      await app.pressButton(t('sell.completeSale'));
      await app.getControl('button', t('sell.receipt')).waitFor();

      await app.open('/');
      await app.pressButton(new RegExp(`^${t('sell.shiftSince', { time: '' })}`));
      await expect(page.getByText('€101.19')).toBeVisible();
    });
  });
}

test('the keypad reads 1 2 3 from the left in Arabic', async ({ browser }) => {
  const app = new PreviewApp(await browser.newPage({ locale: 'ar' }), 'ar');
  await app.open('/');
  await app.loadDemoShop({ hasHistory: false });

  await app.pressButton(app.t('shift.open'));

  const [first, second, third] = await Promise.all(
    [/^1$/, /^2$/, /^3$/].map((key) => app.getControl('button', key).boundingBox()),
  );
  expect(first.x).toBeLessThan(second.x);
  expect(second.x).toBeLessThan(third.x);
});
