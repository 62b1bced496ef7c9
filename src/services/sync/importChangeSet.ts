import { partition } from 'es-toolkit/array';

import type { ChangeLogRow } from '@/database/schema/changeLogTable';
import { insertRows } from '@/database/writeRows';
import { DomainError } from '@/domain/errors/DomainError';
import type { MergeConfirmationCode } from '@/domain/errors/SyncErrorCode';

import { applyPatchEntries } from './applyPatchEntries';
import type { ChangeSetManifest } from './changeSetFormat';
import { insertPageDocuments } from './insertPageDocuments';
import type { ChangeSet } from './openChangeSet';
import { requireMergeConfirmations } from './requireMergeConfirmations';
import { includesEntry, type VersionVector } from './versionVector';
import { listDevices } from '../devices/listDevices';
import { reportProgress, type LongTaskOptions } from '../longTask';
import { getRole } from '../session/role';
import type { TransactionContext } from '../writePath/runInTransaction';

interface ImportInput {
  changeSet: ChangeSet;
  previousVector: VersionVector;
  confirmedCodes: readonly MergeConfirmationCode[];
}

async function requireKnownAuthors(transaction: TransactionContext, { pages }: ChangeSetManifest) {
  const knownIds = new Set((await listDevices(transaction)).map((device) => device.id));
  const deviceId = pages.map((page) => page.deviceId).find((id) => !knownIds.has(id));
  if (deviceId) throw new DomainError('changeSetFromUnknownDevice', { deviceId });
}

/** Stores the entries of changeSet beyond previousVector, without the business checks of their commands. */
export async function importChangeSet(
  transaction: TransactionContext,
  { changeSet, previousVector, confirmedCodes }: ImportInput,
  options: LongTaskOptions,
): Promise<void> {
  const pages = changeSet.manifest.pages.filter(
    ({ deviceId, lastSequenceNumber }) =>
      !includesEntry(previousVector, { deviceId, sequenceNumber: lastSequenceNumber }),
  );
  const entries: ChangeLogRow[] = [];
  for (const page of pages) {
    const pageEntries = await changeSet.readEntries(page);
    entries.push(...pageEntries.filter((entry) => !includesEntry(previousVector, entry)));
    await reportProgress(options, 0);
  }
  const [patchEntries, documentEntries] = partition(entries, (entry) => entry.documentId === null);

  const previousDevices = await listDevices(transaction);
  const previousRole = await getRole(transaction);
  await applyPatchEntries(transaction, patchEntries);
  await requireKnownAuthors(transaction, changeSet.manifest);
  await requireMergeConfirmations(transaction, { previousDevices, previousRole, entries, confirmedCodes });

  const documentIds = new Set(documentEntries.map((entry) => entry.documentId));
  for (const [index, page] of pages.entries()) {
    await insertPageDocuments(transaction, await changeSet.readDocuments(page), documentIds);
    await reportProgress(options, (index + 1) / (pages.length + 1));
  }
  // Last, because each of these entries derives its document, which may belong to a shift on another page.
  await insertRows(transaction.database, 'changeLog', documentEntries);
}
