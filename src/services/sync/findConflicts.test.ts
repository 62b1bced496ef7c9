import { createTwoPhones } from '@test/simulation/createTwoPhones';
import { createOwnerPhone, restorePhone, sendChanges, takeBackup } from '@test/simulation/phoneActions';
import { sellProduct } from '@test/support/sellProduct';

import { listConflicts } from './conflicts';
import { createCategory, listCategoriesWithProductCount } from '../catalog/categories';
import { createProduct } from '../catalog/createProduct';
import { createCustomer } from '../customers/createCustomer';
import { recordCustomerPayment } from '../customers/recordCustomerPayment';
import { reversePartyPayment } from '../parties/reversePartyPayment';
import { refundSale } from '../sales/refundSale';

test('lists two payments that together exceed a debt', async () => {
  const { owner, staff, customerId } = await createTwoPhones();
  for (const phone of [owner, staff])
    await recordCustomerPayment(phone, { customerId, amount: 1500, method: 'cash' });

  await sendChanges(staff, owner);

  expect(await listConflicts(owner)).toEqual([
    { type: 'customerOverpaid', subjectId: customerId, subjectName: 'Customer A' },
  ]);
});

test('lists a payment that both phones reversed', async () => {
  const { owner, staff, customerId } = await createTwoPhones();
  const payment = await recordCustomerPayment(staff, { customerId, amount: 500, method: 'cash' });
  await sendChanges(staff, owner);
  for (const phone of [owner, staff]) await reversePartyPayment(phone, payment);

  await sendChanges(staff, owner);

  expect(await listConflicts(owner)).toMatchObject([{ type: 'paymentReversedTwice', subjectId: customerId }]);
});

test.each([
  { soldQuantity: 1000, expectedTypes: ['saleRefundedTwice'] },
  { soldQuantity: 2000, expectedTypes: [] },
])(
  'lists $expectedTypes when each phone refunds 1000 of $soldQuantity',
  async ({ soldQuantity, expectedTypes }) => {
    const { owner, staff, product } = await createTwoPhones();
    const { documentId: saleId } = await sellProduct(staff, product, { quantity: soldQuantity });
    await sendChanges(staff, owner);
    for (const phone of [owner, staff]) {
      await refundSale(phone, { saleId, lines: [{ lineNumber: 1, quantity: 1000 }], method: 'cash' });
    }

    await sendChanges(staff, owner);

    expect((await listConflicts(owner)).map((conflict) => conflict.type)).toEqual(expectedTypes);
  },
);

test('lists a customer that both phones added', async () => {
  const { owner, staff } = await createTwoPhones();
  await createCustomer(owner, { name: 'Ayşe' });
  const customer = await createCustomer(staff, { name: 'AYSE' });

  await sendChanges(staff, owner);

  expect(await listConflicts(owner)).toMatchObject([{ type: 'duplicateCustomer', subjectId: customer.id }]);
});

test('lists the product that a duplicate barcode hides', async () => {
  const owner = await createOwnerPhone();
  const newOwner = await restorePhone(takeBackup(owner));
  await createProduct(owner, { name: 'First', salePrice: 100, barcodes: [{ code: '036000291452' }] });
  owner.environment.clock.advanceTime(1000);
  await createProduct(newOwner, { name: 'Second', salePrice: 100, barcodes: [{ code: '0036000291452' }] });

  await sendChanges(owner, newOwner);

  expect(await listConflicts(newOwner)).toMatchObject([{ type: 'duplicateBarcode', subjectName: 'Second' }]);
});

test('combines equally named categories into the one with the lowest id', async () => {
  const owner = await createOwnerPhone();
  const newOwner = await restorePhone(takeBackup(owner));
  const category = await createCategory(owner, { name: 'Dairy' });
  owner.environment.clock.advanceTime(1000);
  const duplicate = await createCategory(newOwner, { name: 'dairy' });
  await createProduct(newOwner, { name: 'Milk', salePrice: 100, categoryId: duplicate.id });

  await sendChanges(owner, newOwner);

  expect(await listCategoriesWithProductCount(newOwner)).toMatchObject([
    { id: category.id, productCount: 1 },
  ]);
});
