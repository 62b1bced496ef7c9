import * as v from 'valibot';

import type { PickedFile } from '@/platform/DocumentPicker';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

/** A product list that was picked before the business existed. */
const PENDING_IMPORT_FILE: LocalValue<PickedFile | null> = {
  key: 'pendingImportFile',
  schema: v.nullable(v.object({ uri: v.string(), name: v.string(), byteCount: v.number() })),
  defaultValue: null,
};

export function setPendingImportFile(context: ServiceContext, file: PickedFile | null): Promise<void> {
  return writeLocalValue(context, PENDING_IMPORT_FILE, file);
}

/** Returns the file once. */
export async function takePendingImportFile(context: ServiceContext): Promise<PickedFile | null> {
  const file = await readLocalValue(context, PENDING_IMPORT_FILE);
  if (file) await setPendingImportFile(context, null);
  return file;
}
