import { splitTenderedAmount } from './debtPayment';

test('returns the excess of a customer’s cash as change', () => {
  const result = splitTenderedAmount({ partyType: 'customer', method: 'cash', debt: 4200, tendered: 5000 });

  expect(result).toEqual({ amount: 4200, change: 800 });
});

test.each([
  ['customer', 'card'],
  ['supplier', 'cash'],
])('gives no change on a %s payment by %s', (partyType, method) => {
  expect(splitTenderedAmount({ partyType, method, debt: 4200, tendered: 5000 })).toEqual({
    amount: 5000,
    change: 0,
  });
});
