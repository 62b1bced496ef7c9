import { screen } from '@testing-library/react-native';

import { openShift } from '@/services/shifts/openShift';
import { pressButton, renderApp, typeOnKeypad } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';
import { sellAmount } from '@test/support/sellProduct';

test('acceptance check 6: a float of 100, a cash sale of 20 and a cash-out of 5 close at 115 with no difference', async () => {
  const phone = await createTestPhone();
  await openShift(phone.context, { openingFloat: 10000 });
  await sellAmount(phone.context, 2000);
  await renderApp(phone);
  await pressButton(/^Shift since/);
  await pressButton('Cash out');
  await typeOnKeypad('5');
  await pressButton('Save');
  await screen.findByLabelText('Expected in the drawer: €115.00');

  await pressButton('Close shift');
  await typeOnKeypad('115');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Count again' });
  await pressButton('Close shift');

  await screen.findByRole('button', { name: 'Export PDF' });
  expect(screen.getByLabelText('Counted cash: €115.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expected cash: €115.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Difference: €0.00')).toBeOnTheScreen();
});
