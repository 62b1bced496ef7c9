import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { DomainError } from '@/domain/errors/DomainError';
import expectedResults from '@test/fixtures/import/expected.json';
import { createTestContext } from '@test/support/createTestContext';
import { createXlsxFile } from '@test/support/createXlsxFile';
import { importFile } from '@test/support/importFile';

import { IMPORT_ENTITIES, listImportFields } from './columns/columnAliases';
import { importTable } from './importTable';
import { verifyIntegrity } from '../ledger/verifyIntegrity';
import { listChangeLogHeads } from '../writePath/appendChangeLog';

const ANSWERS = {
  decimalSeparator: 'point',
  dateOrder: 'dayFirst',
  vatScale: 'percent',
  vatRounding: 'round',
};
const EXTREME_CELLS = [
  ...[
    '',
    '',
    '',
    '',
    '1',
    '0',
    '-1',
    'Y',
    '1e999',
    '999999',
    '9999999.99',
    '__proto__',
    'constructor',
    '\u200f',
  ],
  ...['2030-01-01', '2030-01-01: 2 | 2030-01-01: 3', '1 x 6 = 2 | 1', 'variable', '=""', 1e21, -0.0001],
];

function createMutationArbitrary(bytes) {
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n\t.-0')));
  const editArbitrary = fc.tuple(fc.nat(bytes.length), fc.nat(3), fc.array(byteArbitrary, { maxLength: 3 }));
  return fc.array(editArbitrary, { maxLength: 4 }).map((edits) => {
    const mutatedBytes = [...bytes];
    for (const [index, deleteCount, insertedBytes] of edits)
      mutatedBytes.splice(index, deleteCount, ...insertedBytes);
    return Uint8Array.from(mutatedBytes);
  });
}

test('a malformed file is either imported or refused with an import error', async () => {
  const context = await createTestContext({ isPro: true });
  const files = [
    ...Object.keys(expectedResults).map((name) =>
      readFileSync(path.join(__dirname, '../../../test/fixtures/import', name)),
    ),
    await createXlsxFile({
      Products: [
        ['Name', 'Price', 'Expiry'],
        ['Milk', 1.19, new Date('2030-03-01')],
      ],
    }),
  ];
  const fileArbitrary = fc.oneof(fc.uint8Array(), ...files.map(createMutationArbitrary));

  await fc.assert(
    fc.asyncProperty(fileArbitrary, async (bytes) => {
      const outcome = await importFile(context, bytes, { answers: ANSWERS }).then(
        () => 'imported',
        (error) => (error instanceof DomainError ? error.code : error.stack),
      );

      expect(outcome).toMatch(/^import/);
    }),
    { numRuns: 400 },
  );
});

test.each(IMPORT_ENTITIES)('an import of %s keeps every invariant for any cell values', async (entity) => {
  const context = await createTestContext({ isPro: true });
  const fieldsArbitrary = fc.subarray(listImportFields(entity).filter((field) => field !== 'name'));
  const rowArbitrary = fc.sparseArray(fc.constantFrom(...EXTREME_CELLS), {
    maxLength: 12,
    minNumElements: 3,
  });

  await fc.assert(
    fc.asyncProperty(
      fieldsArbitrary,
      fc.array(fc.tuple(fc.constantFrom('A', 'B', ''), rowArbitrary)),
      async (fields, rows) => {
        const table = rows.map(([name, cells]) => [
          name,
          ...fields.map((_field, index) => cells[index] ?? ''),
        ]);
        const layout = { headerRowIndex: -1, fields: ['name', ...fields] };

        await importTable(context, { entity, table, layout, answers: ANSWERS, updatesQuantities: true });
      },
    ),
  );

  expect(await verifyIntegrity(context)).toEqual([]);
});

test('importing a file twice changes nothing, whichever names and barcodes collide', async () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('', 'A', 'B'),
    fc.constantFrom('', '11', '22', '33'),
    fc.constantFrom('', '1', '2', '3'),
    fc.constantFrom('', '5', '7'),
  );
  const fileArbitrary = fc
    .array(rowArbitrary, { maxLength: 4 })
    .map((rows) => ['name,barcode,price,quantity', ...rows].join('\n'));

  await fc.assert(
    fc.asyncProperty(fileArbitrary, fileArbitrary, async (earlierFile, file) => {
      const context = await createTestContext();
      await importFile(context, earlierFile);
      await importFile(context, file, { updatesQuantities: true });
      const changeLogHeads = await listChangeLogHeads(context);

      await importFile(context, file, { updatesQuantities: true });

      expect(await listChangeLogHeads(context)).toEqual(changeLogHeads);
    }),
  );
});
