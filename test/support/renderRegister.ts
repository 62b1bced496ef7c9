import { screen } from '@testing-library/react-native';

import { createProduct } from '@/services/catalog/createProduct';
import { openShift } from '@/services/shifts/openShift';

import { pressButton, renderApp, scanCode } from './appDriver';
import { createTestPhone, type TestPhone } from './createTestPhone';

export const MILK_BARCODE = '8410000000023';

/** Renders Sell with an open shift and ten units of Milk at 1.19. arrangeData runs before the render. */
export async function renderRegister(arrangeData?: (phone: TestPhone) => unknown) {
  const phone = await createTestPhone();
  const milk = await createProduct(phone.context, {
    name: 'Milk',
    salePrice: 119,
    quantity: 10000,
    barcodes: [{ code: MILK_BARCODE }],
  });
  await openShift(phone.context, { openingFloat: 0 });
  await arrangeData?.(phone);
  const { unmount } = await renderApp(phone);

  async function restartApp() {
    await unmount();
    await renderApp(phone);
  }

  return { ...phone, milk, restartApp };
}

export async function renderAndScan(code: string, arrangeData?: (phone: TestPhone) => unknown) {
  const phone = await renderRegister(arrangeData);
  await pressButton('Scan barcode');
  await scanCode(phone, code);
  return phone;
}

export async function expectCartTotal(totalText: string) {
  expect(await screen.findByRole('button', { name: `Charge, ${totalText}` })).toBeOnTheScreen();
}
