import type { Localization } from '@/i18n/createLocalization';
import { streamExportRows, type ExportEntity } from '@/services/export/streamExportRows';
import type { ServiceContext } from '@/services/ServiceContext';

import { createTestLocalization } from './createTestLocalization';
import { encodeCsvBytes } from './encodeCsvBytes';

/** Returns the text of the CSV file that the app would share. */
export async function exportFile(
  context: ServiceContext,
  entity: ExportEntity,
  localization: Localization = createTestLocalization(),
) {
  const bytes = await encodeCsvBytes(
    streamExportRows(context, { entity, localization }),
    localization.decimalSeparator,
  );
  return bytes.toString();
}
