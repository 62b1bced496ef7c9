import fc from 'fast-check';

import { DOCUMENT_TYPES } from '@/domain/documentType';
import { verifyIntegrity } from '@/services/ledger/verifyIntegrity';
import { createTestContext } from '@test/support/createTestContext';

import { runRandomCommands } from './randomCommands';

test('keeps every invariant after any command sequence', async () => {
  const historyArbitrary = fc.record({
    seed: fc.integer({ min: 1, max: 1_000_000 }),
    commandCount: fc.nat(150),
  });

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const context = await createTestContext();

      await runRandomCommands(context, history);

      expect(await verifyIntegrity(context)).toEqual([]);
    }),
    { numRuns: 10 },
  );
});

test('the generator writes every document type that needs no second phone', async () => {
  const context = await createTestContext();

  await runRandomCommands(context, { seed: 1, commandCount: 800 });

  const documents = await context.database.selectFrom('document').select('type').distinct().execute();
  const missingTypes = DOCUMENT_TYPES.filter((type) => !documents.some((document) => document.type === type));
  expect(missingTypes).toEqual(['drawerAdjustment', 'stockReconciliation']);
});
