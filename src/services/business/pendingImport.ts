import * as v from 'valibot';

import type { PickedFile } from '@/platform/DocumentPicker';

import { takeLocalValue, writeLocalValue, type LocalValue } from '../localValues';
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
export function takePendingImportFile(context: ServiceContext): Promise<PickedFile | null> {
  return takeLocalValue(context, PENDING_IMPORT_FILE);
}
