import { createTwoPhones } from '@test/simulation/createTwoPhones';
import { sendChanges } from '@test/simulation/phoneActions';

import { getBusiness } from '../business/getBusiness';
import { appendPartyTransaction } from '../parties/appendPartyTransaction';
import { appendStockCount } from '../stock/appendStockCount';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

type Shop = Awaited<ReturnType<typeof createTwoPhones>>;

const OWNER_WRITES: Record<string, (transaction: TransactionContext, shop: Shop) => Promise<unknown>> = {
  'a price change': (transaction, { productId }) =>
    updateEntity(transaction, 'product', productId, { salePrice: 1 }),
  'a stock count': (transaction, { productId }) =>
    appendStockCount(transaction, { lines: [{ productId, countedQuantity: 0 }], reason: 'correction' }),
  'a write-off': (transaction, { customerId: partyId }) =>
    appendPartyTransaction(transaction, {
      type: 'customerWriteOff',
      partyType: 'customer',
      partyId,
      amount: -2000,
      offsetAccount: 'badDebt',
    }),
  'a change to another phone': (transaction, { owner }) =>
    updateEntity(transaction, 'device', owner.deviceId, { drawerId: transaction.generateId() }),
  'a change of owner': async (transaction) =>
    updateEntity(transaction, 'business', (await getBusiness(transaction)).id, {
      ownerDeviceId: transaction.deviceId,
    }),
};

test.each(Object.entries(OWNER_WRITES))(
  'refuses %s from a staff phone, even when confirmed',
  async (_, writeChange) => {
    const shop = await createTwoPhones();
    await runInTransaction(shop.staff, (transaction) => writeChange(transaction, shop));

    await expect(sendChanges(shop.staff, shop.owner)).rejects.toMatchObject({
      code: 'changeSetNotPermitted',
    });
  },
);
