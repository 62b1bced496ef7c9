import { createLicenseEntitlement } from './createLicenseEntitlement';

const ACCOUNT = { businessId: 'business-a', licenseKey: null };

test('opens the contact link with the business id', async () => {
  const links = { openUrl: jest.fn() };
  const entitlement = createLicenseEntitlement(
    { publicKey: '00', contactUrl: 'mailto:pro@example.com?body={businessId}' },
    links,
  );

  await entitlement.purchase(ACCOUNT);

  expect(links.openUrl).toHaveBeenCalledWith('mailto:pro@example.com?body=business-a');
});

test('is unavailable without a publisher', async () => {
  const entitlement = createLicenseEntitlement({ publicKey: null, contactUrl: null }, { openUrl: jest.fn() });

  await expect(entitlement.getProduct(ACCOUNT)).rejects.toThrow('publisher.json');
});
