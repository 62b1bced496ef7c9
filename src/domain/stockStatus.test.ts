import { getExpiryStatus, getStockStatus } from './stockStatus';

test.each([
  [-1, 'out'],
  [0, 'out'],
  [1, 'low'],
  [5000, 'low'],
  [5001, 'available'],
])('classifies quantity %i with threshold 5000 as %s', (quantity, expectedStatus) => {
  expect(getStockStatus({ quantity, lowStockThreshold: 5000 })).toBe(expectedStatus);
});

test.each([
  ['2027-01-14', 'expired'],
  ['2027-01-15', 'expiring'],
  ['2027-01-22', 'expiring'],
  ['2027-01-23', 'fresh'],
])('classifies expiry date %s on 2027-01-15 as %s', (expiryDate, expectedStatus) => {
  expect(getExpiryStatus(expiryDate, '2027-01-15')).toBe(expectedStatus);
});
