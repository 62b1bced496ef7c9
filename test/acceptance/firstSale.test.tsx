import { screen, within } from '@testing-library/react-native';

import { getBusiness } from '@/services/business/getBusiness';
import { openTab, pressButton, renderApp, scanCode, selectOption, typeText } from '@test/support/appDriver';
import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { MILK_BARCODE, renderRegister } from '@test/support/renderRegister';

test('acceptance check 1: a new business in English with EUR opens on the "Open shift" banner', async () => {
  const phone = await createEmptyPhone();
  await renderApp(phone);

  await pressButton('Create business');
  await typeText('Business name', 'Corner shop');
  await pressButton('Currency');
  await typeText('Search by name or code', 'eur');
  await selectOption('Euro');
  await pressButton('Create business');

  expect(await screen.findByRole('button', { name: 'Open shift' })).toBeOnTheScreen();
  expect(await getBusiness(phone.context)).toMatchObject({ name: 'Corner shop', currencyCode: 'EUR' });
});

test('acceptance check 3: a QR code on Sell is not accepted and leaves the cart unchanged', async () => {
  const phone = await renderRegister();
  await pressButton('Scan barcode');

  await scanCode(phone, MILK_BARCODE, 'qr');

  expect(await screen.findByText("QR codes aren't accepted here")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'The cart is empty' })).toBeOnTheScreen();
});

test('acceptance check 11: Arabic switches the layout to right-to-left and translates the labels', async () => {
  await renderApp(await createTestPhone());
  await openTab('Settings');

  await pressButton('Language');
  await selectOption('العربية');

  expect(await screen.findByRole('tab', { name: 'المخزون' })).toBeOnTheScreen();
  expect(screen.getByTestId('layoutRoot')).toHaveStyle({ direction: 'rtl' });
});

test('suggests the language and currency of the device', async () => {
  const phone = await createEmptyPhone();
  phone.dependencies.deviceLocale.getLanguageCodes.mockReturnValue(['ku', 'tr']);
  phone.dependencies.deviceLocale.getCurrencyCodes.mockReturnValue(['TRY']);
  await renderApp(phone);

  await pressButton('İşletme oluştur');

  expect(
    within(screen.getByRole('button', { name: 'Para birimi' })).getByText('Türk lirası · TRY'),
  ).toBeOnTheScreen();
});
