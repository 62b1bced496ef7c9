import type { PickedFile } from '@/platform/DocumentPicker';

export type ImportExportRoutes = {
  ImportExport: undefined;
  /** Opens the file picker unless file is given. */
  Import: { entity: 'products' | 'customers' | 'categories'; file?: PickedFile };
};
