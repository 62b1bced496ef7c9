import { useCurrentDate, useDependencies } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import type { CsvRowChunks } from '@/services/csv/encodeCsv';
import { shareCsvFile } from '@/services/csv/shareCsvFile';

/** Returns a function that shares rowChunks as `baseName-YYYY-MM-DD.csv`. */
export function useShareCsv(): (baseName: string, rowChunks: CsvRowChunks) => Promise<void> {
  const dependencies = useDependencies();
  const currentDate = useCurrentDate();
  const { decimalSeparator } = useLocalization();
  return (baseName, rowChunks) =>
    shareCsvFile(dependencies, { fileName: `${baseName}-${currentDate}.csv`, decimalSeparator, rowChunks });
}
