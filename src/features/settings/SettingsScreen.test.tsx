import { screen } from '@testing-library/react-native';

import { createProduct } from '@/services/catalog/createProduct';
import {
  openTab,
  pressButton,
  renderApp,
  selectOption,
  typeOnKeypad,
  typeText,
} from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

test('renames the business', async () => {
  await renderApp(await createTestPhone());
  await openTab('Settings');

  await pressButton('Business name');
  await typeText('Name', 'Corner shop');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Business name, Corner shop' })).toBeOnTheScreen();
});

test('adds a VAT rate', async () => {
  await renderApp(await createTestPhone());
  await openTab('Settings');
  await pressButton('VAT rates');

  await pressButton('Add VAT rate');
  await typeOnKeypad('7.5');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: '7.5%' })).toBeOnTheScreen();
});

test('explains why a currency with another exponent is refused', async () => {
  const phone = await createTestPhone();
  await createProduct(phone.context, { name: 'Milk', salePrice: 119 });
  await renderApp(phone);
  await openTab('Settings');

  await pressButton('Currency');
  await typeText('Search by name or code', 'kuwait');
  await selectOption('Kuwaiti Dinar');
  await pressButton('Change currency');

  expect(await screen.findByRole('alert')).toHaveTextContent(/KWD has a different number of decimals/);
});
