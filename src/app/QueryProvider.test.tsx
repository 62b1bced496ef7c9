import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createProduct } from '@/services/catalog/createProduct';
import { openTab, pressButton, renderApp } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

const NEXT_MIDNIGHT = Date.parse('2027-01-16T00:00:00Z');

/** Opens a stock history whose only row is dated "Today 10:00". */
async function openStockHistory() {
  const phone = await createTestPhone();
  await createProduct(phone.context, { name: 'Milk', salePrice: 119, quantity: 10_000 });
  await renderApp(phone);
  await openTab('Stock');
  await pressButton('Milk');
  await screen.findByText('Today 10:00');
  return phone.dependencies;
}

/** The Jest preset's AppState records its listeners but emits no event. */
function emitAppStateChange(state) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

test('changes "Today" to "Yesterday" as soon as the app becomes active after midnight', async () => {
  const { clock } = await openStockHistory();

  clock.setTime(NEXT_MIDNIGHT);
  await act(async () => emitAppStateChange('active'));

  // findByText would also succeed at the next date poll.
  expect(screen.getByText('Yesterday 10:00')).toBeOnTheScreen();
});

test('changes "Today" to "Yesterday" at the first date poll after midnight', async () => {
  const { clock } = await openStockHistory();

  clock.setTime(NEXT_MIDNIGHT);

  expect(await screen.findByText('Yesterday 10:00')).toBeOnTheScreen();
});
