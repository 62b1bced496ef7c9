import { act, screen, waitFor } from '@testing-library/react-native';

import { createProduct } from '@/services/catalog/createProduct';
import { openTab, pressButton, pressControl, renderApp } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

/** Renders the app at 07:00, with a batch that expires in seven days. */
async function renderWithExpiringBatch(permission) {
  const phone = await createTestPhone();
  const { clock, notifications } = phone.dependencies;
  clock.setTime(Date.parse('2027-01-16T07:00:00Z'));
  notifications.setPermission(permission);
  await createProduct(phone.context, {
    name: 'Yoghurt',
    salePrice: 90,
    quantity: 4000,
    batches: [{ expiryDate: '2027-01-23', quantity: 4000 }],
  });
  await renderApp(phone);
  return notifications;
}

async function waitForFirstNotification(notifications) {
  await waitFor(() => expect(notifications.getPendingNotifications()).not.toEqual([]));
  return notifications.getPendingNotifications()[0];
}

test('acceptance check 5: a batch that expires in 7 days is named in the next 09:00 notification', async () => {
  const notifications = await renderWithExpiringBatch('requestable');

  await openTab('Stock');
  await pressButton('Turn on alerts');

  expect(await waitForFirstNotification(notifications)).toMatchObject({
    deliverAt: Date.parse('2027-01-16T09:00:00Z'),
    body: 'Expires within 7 days: Yoghurt',
  });
});

test('a tap on a notification opens its Stock filter', async () => {
  const notifications = await renderWithExpiringBatch('granted');
  const notification = await waitForFirstNotification(notifications);

  await act(async () => notifications.simulateTap(notification));

  expect(await screen.findByRole('button', { name: /^Expiring/, selected: true })).toBeOnTheScreen();
});

test('switching alerts off cancels the pending notifications', async () => {
  const notifications = await renderWithExpiringBatch('granted');
  await waitForFirstNotification(notifications);

  await openTab('Settings');
  await pressButton('Alerts');
  await pressControl('switch', 'Stock alerts');

  await waitFor(() => expect(notifications.getPendingNotifications()).toEqual([]));
});

test('the Stock tab has its badge without notification permission', async () => {
  await renderWithExpiringBatch('blocked');

  expect(await screen.findByRole('tab', { name: 'Stock, 1 product needs attention' })).toBeOnTheScreen();
});
