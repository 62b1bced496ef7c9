import fc from 'fast-check';

import { DomainError } from '@/domain/errors/DomainError';
import { createTestParty } from '@test/support/createTestParty';
import { sellAmount } from '@test/support/sellProduct';

import { archiveParty } from './archiveParty';
import { correctPartyBalance } from './correctPartyBalance';
import { getPartyKey } from './getParty';
import { listPartyHistory } from './listPartyHistory';
import { recordPartyPayment } from './recordPartyPayment';
import { reversePartyPayment } from './reversePartyPayment';
import { writeOffCustomerDebt } from '../customers/writeOffCustomerDebt';
import { verifyIntegrity } from '../ledger/verifyIntegrity';
import { closeShift } from '../shifts/closeShift';
import { openShift } from '../shifts/openShift';
import { createSupplier } from '../suppliers/createSupplier';

const COMMANDS = {
  openShift: (context, { amount }) => openShift(context, { openingFloat: amount }),
  closeShift: (context, { amount }) => closeShift(context, { countedCash: amount }),
  recordCreditSale: (context, { amount, customerId }) =>
    sellAmount(context, amount, { method: 'credit', customerId }),
  writeOffDebt: (context, { amount, customerId }) =>
    writeOffCustomerDebt(context, { customerId, amount, note: 'Reason' }),
  recordPayment: (context, { partyKey, amount, method }) =>
    recordPartyPayment(context, { ...partyKey, amount, method }),
  correctBalance: (context, { partyKey, amount }) =>
    correctPartyBalance(context, { ...partyKey, balance: amount - 500, note: 'Reason' }),
  reverseLastEntry: async (context, { partyKey }) =>
    reversePartyPayment(context, (await listPartyHistory(context, partyKey)).rows[0]),
  archiveParty: (context, { partyKey }) => archiveParty(context, partyKey),
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  partyType: fc.constantFrom('customer', 'supplier'),
  method: fc.constantFrom('cash', 'card', 'transfer'),
  amount: fc.integer({ min: 0, max: 3000 }),
});

function ignoreDomainError(error) {
  if (!(error instanceof DomainError)) throw error;
}

test('keeps the ledger reconciled after any sequence of party commands', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    async (steps) => {
      const { context, partyId: customerId, partyKey: customerKey } = await createTestParty('customer', 5000);
      const supplier = await createSupplier(context, { name: 'Supplier A', openingBalance: 5000 });
      const partyKeys = { customer: customerKey, supplier: getPartyKey(supplier) };

      for (const { commandName, partyType, ...values } of steps) {
        const input = { ...values, customerId, partyKey: partyKeys[partyType] };
        await COMMANDS[commandName](context, input).catch(ignoreDomainError);
      }

      expect(await verifyIntegrity(context)).toEqual([]);
    },
  );

  await fc.assert(property, { numRuns: 20 });
});
