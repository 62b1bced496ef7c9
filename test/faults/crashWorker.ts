// Runs one operation on the phone in a directory. The parent process kills it after a random delay.
import { readFileSync, statSync, writeSync } from 'node:fs';
import path from 'node:path';

import { commitRestore, stageRestore } from '@/services/backup/restore';
import { mergeChangeSet } from '@/services/sync/mergeChangeSet';

import { loadSaleSource } from './crashFixtures';
import { importProductCsv } from '../../bench/datasets/importProductCsv';
import { recordRandomSale } from '../../bench/datasets/recordRandomSale';
import { openPhone } from '../../bench/phones';

const [operationName, dataDirectory, fixtureDirectory] = process.argv.slice(2);
const getFixturePath = (fileName: string) => path.join(fixtureDirectory, fileName);

/** The write is synchronous, so that the line is flushed before the next statement runs. */
function printLine(text: string) {
  writeSync(process.stdout.fd, `${text}\n`);
}

const OPERATIONS = {
  async sales({ context }) {
    const source = await loadSaleSource(context);
    for (let saleIndex = 0; saleIndex < 15; saleIndex += 1)
      printLine((await recordRandomSale(source)).documentId);
  },
  import: ({ context }) => importProductCsv(context, readFileSync(getFixturePath('products.csv'))),
  merge: ({ context, dependencies }) =>
    mergeChangeSet(context, dependencies.crypto, { bytes: readFileSync(getFixturePath('changes.zip')) }),
  async restore({ context, dependencies }) {
    const uri = getFixturePath('backup.zip');
    const file = { uri, name: 'backup.zip', byteCount: statSync(uri).size };
    await commitRestore(context, dependencies, await stageRestore(context, dependencies, { file }));
  },
};

async function runOperation() {
  const phone = operationName === 'migration' ? null : await openPhone(dataDirectory);
  printLine('started');
  await (phone ? OPERATIONS[operationName](phone) : openPhone(dataDirectory));
  printLine('finished');
}

void runOperation();
