import { applyStockMovement } from './stockMovement';

const MARCH_BATCH = { expiryDate: '2027-03-01', quantity: 10000 };
const JUNE_BATCH = { expiryDate: '2027-06-01', quantity: 2000 };
const DATED_STATE = { quantity: 15000, value: 1500, batches: [MARCH_BATCH, JUNE_BATCH] };
const NEGATIVE_STATE = { quantity: -3000, value: -11400, batches: [] };

test('costs a decrease at the moving average', () => {
  const result = applyStockMovement(
    { quantity: 3000, value: 1000, batches: [] },
    { type: 'decrease', quantity: 1000 },
    999,
  );

  expect(result.state).toMatchObject({ quantity: 2000, value: 667 });
});

test('costs the part beyond stock at costPrice', () => {
  const result = applyStockMovement(
    { quantity: 2000, value: 7000, batches: [] },
    { type: 'decrease', quantity: 5000 },
    3800,
  );

  expect(result.costDelta).toBe(-(7000 + 3 * 3800));
});

test('revalues negative stock at the cost of an increase', () => {
  const result = applyStockMovement(
    NEGATIVE_STATE,
    { type: 'increase', quantity: 24000, totalCost: 98400 },
    3800,
  );

  expect(result).toMatchObject({
    state: { quantity: 21000, value: 86100 },
    costDelta: 98400,
    valueDelta: 97500,
  });
});

test('consumes the earliest expiry first', () => {
  const { state } = applyStockMovement(DATED_STATE, { type: 'decrease', quantity: 2000 }, 0);

  expect(state.batches).toEqual([{ ...MARCH_BATCH, quantity: 8000 }, JUNE_BATCH]);
});

test('consumes undated stock last', () => {
  const { parts } = applyStockMovement(DATED_STATE, { type: 'decrease', quantity: 13000 }, 0);

  expect(parts.map((part) => [part.expiryDate, part.quantityDelta])).toEqual([
    ['2027-03-01', -10000],
    ['2027-06-01', -2000],
    [null, -1000],
  ]);
});

test('consumes a selected batch before the earliest one', () => {
  const { state } = applyStockMovement(
    DATED_STATE,
    { type: 'decrease', quantity: 2000, expiryDate: '2027-06-01' },
    0,
  );

  expect(state.batches).toEqual([MARCH_BATCH]);
});

test('adds to a batch only what remains after covering negative stock', () => {
  const { state } = applyStockMovement(
    NEGATIVE_STATE,
    { type: 'increase', quantity: 10000, batches: [MARCH_BATCH] },
    0,
  );

  expect(state.batches).toEqual([{ ...MARCH_BATCH, quantity: 7000 }]);
});
