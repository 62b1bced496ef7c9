import { createHash, randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import JSZip from 'jszip';

import type { PickedFile } from '@/platform/DocumentPicker';
import type { ArchiveTable } from '@/services/backup/archive/archiveTables';
import type { Manifest } from '@/services/backup/archive/manifest';

/** Returns a new file beside file, with the given bytes. */
export async function replaceContent(file: PickedFile, bytes: Uint8Array): Promise<PickedFile> {
  const uri = `${file.uri}.${randomUUID()}`;
  await writeFile(uri, bytes);
  return { ...file, uri, byteCount: bytes.length };
}

export async function unzipBackup(file: PickedFile) {
  const zip = await JSZip.loadAsync(await readFile(file.uri), { checkCRC32: true });
  const manifest: Manifest = JSON.parse(await zip.file('manifest.json')!.async('text'));
  return { zip, manifest };
}

export async function editBackup(file: PickedFile, applyEdit: (zip: JSZip, manifest: Manifest) => unknown) {
  const { zip, manifest } = await unzipBackup(file);
  await applyEdit(zip, manifest);
  zip.file('manifest.json', JSON.stringify(manifest));
  return replaceContent(file, await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' }));
}

/** Edits the rows of table, and updates the manifest so that only the rows are wrong. */
export function editBackupRows(
  file: PickedFile,
  table: ArchiveTable,
  applyEdit: (rows: Record<string, unknown>[]) => unknown,
) {
  return editBackup(file, async (zip, manifest) => {
    const name = `${table}.json`;
    const { columns } = manifest.tables[table];
    const valueLists: unknown[][] = JSON.parse(await zip.file(name)!.async('text'));
    const rows = valueLists.map((values) =>
      Object.fromEntries(columns.map((column, index) => [column, values[index]])),
    );
    applyEdit(rows);
    const content = Buffer.from(`[\n${rows.map((row) => JSON.stringify(Object.values(row))).join(',\n')}\n]`);
    const sha256 = createHash('sha256').update(content).digest('hex');
    zip.file(name, content);
    manifest.tables[table] = {
      columns,
      recordCount: rows.length,
      files: [{ name, byteCount: content.length, sha256 }],
    };
  });
}
