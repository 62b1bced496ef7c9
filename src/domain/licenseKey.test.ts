import { ed25519 } from '@noble/curves/ed25519.js';
import { hex } from '@scure/base';

import { extractLicenseKey, signLicenseKey, verifyLicenseKey } from './licenseKey';

const PRIVATE_KEY = '01'.repeat(32);
const PUBLIC_KEY = hex.encode(ed25519.getPublicKey(hex.decode(PRIVATE_KEY)));
const LICENSE_KEY = signLicenseKey('business-a', PRIVATE_KEY);

test('accepts a key signed for the business', () => {
  expect(verifyLicenseKey(LICENSE_KEY, 'business-a', PUBLIC_KEY)).toBe(true);
});

test('rejects a key of another business', () => {
  expect(verifyLicenseKey(LICENSE_KEY, 'business-b', PUBLIC_KEY)).toBe(false);
});

test('rejects a key of another publisher', () => {
  expect(verifyLicenseKey(signLicenseKey('business-a', '02'.repeat(32)), 'business-a', PUBLIC_KEY)).toBe(
    false,
  );
});

test('rejects a key altered at any index', () => {
  const alteredKeys = [...LICENSE_KEY].map(
    (character, index) =>
      LICENSE_KEY.slice(0, index) + (character === 'B' ? 'C' : 'B') + LICENSE_KEY.slice(index + 1),
  );

  expect(alteredKeys.filter((key) => verifyLicenseKey(key, 'business-a', PUBLIC_KEY))).toEqual([]);
});

test.each([`inventorycashregister://license?key=${LICENSE_KEY}`, `Your key:\n${LICENSE_KEY}\nThank you.`])(
  'extracts the key from text %#',
  (text) => {
    expect(extractLicenseKey(text)).toBe(LICENSE_KEY);
  },
);
