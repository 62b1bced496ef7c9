import type { PickedFile } from '@/platform/DocumentPicker';
import type { ImportEntity } from '@/services/import/columns/columnAliases';

export type ImportExportRoutes = {
  ImportExport: undefined;
  /** Asks for a file unless one is given. */
  Import: { entity: ImportEntity; file?: PickedFile };
};
