import { addCartLine, createEmptyCart, removeCartLines } from './cartEdits';
import { createCartLine } from './createCartLine';
import { priceCart } from './priceCart';

function buildCart(...lineOverrides) {
  const product = { id: 'product', name: 'Cola', unit: 'piece', salePrice: 100, vatRateBasisPoints: 0 };
  return lineOverrides.reduce(
    (cart, overrides, index) =>
      addCartLine(cart, { ...createCartLine(product, overrides), id: `line${index}` }),
    createEmptyCart('cart'),
  );
}

test('merges equal countable lines', () => {
  expect(buildCart({}, {}).lines).toMatchObject([{ quantity: 2000 }]);
});

test.each([{ packSize: 24 }, { unitPrice: 90 }])('keeps a line with %o separate', (overrides) => {
  expect(buildCart({}, overrides).lines).toHaveLength(2);
});

test('keeps each weighing separate', () => {
  expect(buildCart({ unit: 'kg' }, { unit: 'kg' }).lines).toHaveLength(2);
});

test('clears the cart discount when the last line is removed', () => {
  const cart = { ...buildCart({}), discount: { kind: 'percent', value: 1000 } };

  expect(removeCartLines(cart, ['line0']).discount).toBeNull();
});

test('clamps a discount to the subtotal', () => {
  expect(priceCart({ ...buildCart({}), discount: { kind: 'money', value: 500 } })).toMatchObject({
    cartDiscount: 100,
    total: 0,
  });
});
