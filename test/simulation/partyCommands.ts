import { DEBT_PAYMENT_METHODS } from '@/domain/party';
import { createCustomer } from '@/services/customers/createCustomer';
import { recordCustomerPayment } from '@/services/customers/recordCustomerPayment';
import { updateCustomer } from '@/services/customers/updateCustomer';
import { writeOffCustomerDebt } from '@/services/customers/writeOffCustomerDebt';
import { archiveParty, reactivateParty } from '@/services/parties/archiveParty';
import { correctPartyBalance } from '@/services/parties/correctPartyBalance';
import { reversePartyPayment } from '@/services/parties/reversePartyPayment';
import type { ServiceContext } from '@/services/ServiceContext';
import { createSupplier } from '@/services/suppliers/createSupplier';
import { recordSupplierPayment } from '@/services/suppliers/recordSupplierPayment';
import { updateSupplier } from '@/services/suppliers/updateSupplier';
import type { SeededRandom } from '@dev/createSeededRandom';

import { drawChance, drawId, type RandomCommand } from './drawValues';

function drawParty(random: SeededRandom) {
  return {
    name: `Party ${random.drawInteger(1, 30)}`,
    openingBalance: drawChance(random, 70) ? random.drawInteger(-500, 6000) : 0,
  };
}

async function drawPartyKey(context: ServiceContext, random: SeededRandom, filter?: string) {
  const partyType = random.drawItem(['customer', 'supplier'] as const);
  return { partyType, partyId: await drawId(context, random, partyType, filter) };
}

export const PARTY_COMMANDS = {
  createCustomer: { weight: 3, run: (context, random) => createCustomer(context, drawParty(random)) },
  createSupplier: { weight: 2, run: (context, random) => createSupplier(context, drawParty(random)) },
  updateParty: {
    weight: 3,
    async run(context, random) {
      const { partyType, partyId } = await drawPartyKey(context, random);
      const patch = random.drawItem([
        { name: drawParty(random).name },
        { phone: `555${random.drawInteger(0, 99)}` },
      ]);
      if (partyType === 'customer') await updateCustomer(context, { customerId: partyId, ...patch });
      else await updateSupplier(context, { supplierId: partyId, ...patch });
    },
  },
  recordCustomerPayment: {
    weight: 7,
    run: async (context, random) =>
      recordCustomerPayment(context, {
        customerId: await drawId(context, random, 'customer'),
        amount: random.drawInteger(1, 2000),
        method: random.drawItem(DEBT_PAYMENT_METHODS.customer),
      }),
  },
  recordSupplierPayment: {
    weight: 3,
    run: async (context, random) =>
      recordSupplierPayment(context, {
        supplierId: await drawId(context, random, 'supplier'),
        amount: random.drawInteger(1, 2000),
        method: random.drawItem(DEBT_PAYMENT_METHODS.supplier),
      }),
  },
  reversePartyPayment: {
    weight: 3,
    run: async (context, random) =>
      reversePartyPayment(context, {
        documentId: await drawId(
          context,
          random,
          'document',
          "type in ('customerPayment', 'supplierPayment')",
        ),
      }),
  },
  writeOffCustomerDebt: {
    weight: 1,
    run: async (context, random) =>
      writeOffCustomerDebt(context, {
        customerId: await drawId(context, random, 'customer'),
        amount: random.drawInteger(1, 1000),
        note: 'Moved away',
      }),
  },
  correctPartyBalance: {
    weight: 2,
    run: async (context, random) =>
      correctPartyBalance(context, {
        ...(await drawPartyKey(context, random)),
        balance: random.drawItem([0, random.drawInteger(-500, 5000)]),
        note: 'Typing error',
      }),
  },
  archiveParty: {
    weight: 1,
    run: async (context, random) => archiveParty(context, await drawPartyKey(context, random)),
  },
  reactivateParty: {
    weight: 1,
    run: async (context, random) =>
      reactivateParty(context, await drawPartyKey(context, random, 'isArchived = 1')),
  },
} satisfies Record<string, RandomCommand>;
