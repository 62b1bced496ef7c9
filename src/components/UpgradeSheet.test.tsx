import { ed25519 } from '@noble/curves/ed25519.js';
import { hex } from '@scure/base';
import { screen, waitFor } from '@testing-library/react-native';

import { signLicenseKey } from '@/domain/licenseKey';
import { createLicenseEntitlement } from '@/platform/adapters/createLicenseEntitlement';
import { getBusiness } from '@/services/business/getBusiness';
import { activateLicenseKey } from '@/services/license/proPurchase';
import { getIsPro, setIsPro } from '@/services/license/proStatus';
import { openTab, pressButton, renderApp, typeText } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

const PRIVATE_KEY = '01'.repeat(32);

async function createPhoneWithPublisher() {
  const phone = await createTestPhone();
  const publisher = {
    publicKey: hex.encode(ed25519.getPublicKey(hex.decode(PRIVATE_KEY))),
    contactUrl: 'mailto:pro@example.com',
  };
  phone.dependencies.proEntitlement = createLicenseEntitlement(publisher, phone.dependencies.links);
  const business = await getBusiness(phone.context);
  return { ...phone, licenseKey: signLicenseKey(business.id, PRIVATE_KEY) };
}

async function openUpgradeSheet(phone) {
  await renderApp(phone);
  await openTab('Settings');
  await pressButton('Upgrade to Pro');
}

async function pasteLicenseKey(licenseKey) {
  await pressButton('Enter key');
  await typeText('Licence key', licenseKey);
  await pressButton('Save');
}

test('a purchase unlocks Pro', async () => {
  await openUpgradeSheet(await createTestPhone());

  await pressButton('Get Pro');

  expect(await screen.findByRole('heading', { name: 'Pro is active' })).toBeOnTheScreen();
});

test('a retry succeeds after the store was unavailable', async () => {
  const phone = await createTestPhone();
  phone.dependencies.proEntitlement.setState({ isAvailable: false });
  await openUpgradeSheet(phone);
  await screen.findByRole('alert', { name: 'Store unavailable' });

  phone.dependencies.proEntitlement.setState({ isAvailable: true, owned: true });
  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Pro is active' })).toBeOnTheScreen();
});

test('an unavailable store keeps the last known state', async () => {
  const phone = await createTestPhone({ isPro: true });
  phone.dependencies.proEntitlement.setState({ isAvailable: false });
  await renderApp(phone);
  await openTab('Settings');

  await pressButton('Pro is active');

  expect(await screen.findByRole('heading', { name: 'Pro is active' })).toBeOnTheScreen();
});

test('a pasted key unlocks Pro', async () => {
  const phone = await createPhoneWithPublisher();
  await openUpgradeSheet(phone);

  await pasteLicenseKey(phone.licenseKey);

  expect(await screen.findByRole('heading', { name: 'Pro is active' })).toBeOnTheScreen();
});

test('a key of another business is refused', async () => {
  await openUpgradeSheet(await createPhoneWithPublisher());

  await pasteLicenseKey(signLicenseKey('another-business', PRIVATE_KEY));

  expect(await screen.findByRole('alert')).toHaveTextContent(/not valid for this business/);
});

test('a deep link unlocks Pro', async () => {
  const phone = await createPhoneWithPublisher();
  phone.dependencies.links.getInitialUrl.mockResolvedValue(
    `inventorycashregister://license?key=${phone.licenseKey}`,
  );

  await renderApp(phone);

  expect(await screen.findByRole('alert', { name: 'Pro is active' })).toBeOnTheScreen();
});

test('a key that arrived with the business data is verified on start', async () => {
  const phone = await createPhoneWithPublisher();
  await activateLicenseKey(phone.context, phone.dependencies.proEntitlement, phone.licenseKey);
  await setIsPro(phone.context, false);

  await renderApp(phone);

  await waitFor(async () => expect(await getIsPro(phone.context)).toBe(true));
});
