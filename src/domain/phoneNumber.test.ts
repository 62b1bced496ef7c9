import { buildTelephoneUrl } from './phoneNumber';

test.each([
  ['+44 7700 900100', 'tel:+447700900100'],
  ['(0212) 555-01-00', 'tel:02125550100'],
  ['030/5550100', 'tel:0305550100'],
  ['0212 555 01 00 / 0212 555 01 01', 'tel:02125550100'],
  ['ask the son', null],
  ['', null],
])('converts %j to the URL %j', (phone, expectedUrl) => {
  expect(buildTelephoneUrl(phone)).toBe(expectedUrl);
});
