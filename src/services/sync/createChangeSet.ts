import { bytesToHex } from '@noble/hashes/utils.js';
import { range } from 'es-toolkit/math';
import JSZip from 'jszip';
import { sql } from 'kysely';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { DOCUMENT_TABLES } from '@/database/schema/documentTables';
import { bindList } from '@/database/sqlFragments';
import { DomainError } from '@/domain/errors/DomainError';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import {
  CHANGE_SET_MANIFEST_NAME,
  encodeColumns,
  ENTRIES_PER_PAGE,
  type ChangeSetManifest,
  type ChangeSetPage,
  type Columns,
} from './changeSetFormat';
import { PEER_STATES } from './peerStates';
import type { VersionVector } from './versionVector';
import { getBusiness } from '../business/getBusiness';
import { findDevice } from '../devices/findDevice';
import { divideProgress } from '../divideProgress';
import { readLocalValue } from '../localValues';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { listChangeLogHeads } from '../writePath/appendChangeLog';
import { addCompressedFile, ZIP_OPTIONS } from '../zip/addCompressedFile';

export interface ChangeSetInput {
  recipientDeviceId: string;
  /** Sends the whole change log, whatever the recipient is known to hold. */
  includesEverything?: boolean;
}

type PageRange = Omit<ChangeSetPage, 'entriesSha256' | 'documentsSha256'>;

function listPageRanges(heads: ChangeSetManifest['heads'], baseVector: VersionVector): PageRange[] {
  return heads.flatMap(({ deviceId, sequenceNumber }) =>
    range(baseVector[deviceId] ?? 0, sequenceNumber, ENTRIES_PER_PAGE).map((offset) => ({
      deviceId,
      firstSequenceNumber: offset + 1,
      lastSequenceNumber: Math.min(offset + ENTRIES_PER_PAGE, sequenceNumber),
    })),
  );
}

async function readPage({ database }: ServiceContext, pageRange: PageRange) {
  const entries = await database
    .selectFrom('changeLog')
    .selectAll()
    .where('deviceId', '=', pageRange.deviceId)
    .where('sequenceNumber', '>=', pageRange.firstSequenceNumber)
    .where('sequenceNumber', '<=', pageRange.lastSequenceNumber)
    .orderBy('sequenceNumber')
    .execute();
  const documentIds = bindList(entries.flatMap((entry) => entry.documentId ?? []));
  const documents: Record<string, Columns> = {};
  for (const table of DOCUMENT_TABLES) {
    const idColumn = sql.ref<string>(table === 'document' ? 'id' : 'documentId');
    documents[table] = encodeColumns(
      await database.selectFrom(table).selectAll().where(idColumn, 'in', documentIds).execute(),
    );
  }
  return { entries: encodeColumns(entries), documents };
}

/**
 * Returns a zip of every entry beyond the version vector last received from the recipient. It records nothing,
 * and needs no transaction: the entries up to the heads that it reads first never change.
 */
export async function createChangeSet(
  context: ServiceContext,
  crypto: CryptoProvider,
  { recipientDeviceId, includesEverything = false }: ChangeSetInput,
  options: LongTaskOptions = {},
): Promise<Uint8Array> {
  if ((await findDevice(context, recipientDeviceId))?.isArchived) throw new DomainError('deviceRemoved');
  const peerState = (await readLocalValue(context, PEER_STATES))[recipientDeviceId];
  const heads = await listChangeLogHeads(context);
  const pageRanges = listPageRanges(heads, peerState && !includesEverything ? peerState.versionVector : {});
  const startStep = divideProgress(options, pageRanges.length);
  const zip = new JSZip();

  /** Returns the file's hash, which is also its name. */
  async function addJsonFile(value: object, progressWeight: number): Promise<string> {
    const content = new TextEncoder().encode(JSON.stringify(value));
    const sha256 = bytesToHex(await crypto.computeSha256(content));
    await addCompressedFile(zip, `${sha256}.json`, content, startStep(progressWeight));
    return sha256;
  }

  const pages: ChangeSetPage[] = [];
  for (const pageRange of pageRanges) {
    const { entries, documents } = await readPage(context, pageRange);
    pages.push({
      ...pageRange,
      entriesSha256: await addJsonFile(entries, 0.2),
      documentsSha256: await addJsonFile(documents, 0.8),
    });
  }
  const manifest: ChangeSetManifest = {
    schemaVersion: SCHEMA_VERSION,
    businessId: (await getBusiness(context)).id,
    senderDeviceId: context.deviceId,
    heads,
    pages,
  };
  return zip.file(CHANGE_SET_MANIFEST_NAME, JSON.stringify(manifest)).generateAsync(ZIP_OPTIONS);
}
