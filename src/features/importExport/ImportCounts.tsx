import { FigureTiles } from '@/components/FigureTiles';
import { useLocalization } from '@/i18n/useLocalization';
import type { ImportSummary } from '@/services/import/previewImport';
import { useTheme } from '@/ui/theme';

export function ImportCounts({ summary }: { summary: ImportSummary }) {
  const { t, formatInteger } = useLocalization();
  const { tones, text: textColor } = useTheme();
  const tiles = [
    { label: t('importExport.counts.created'), rowCount: summary.createdCount, color: tones.green.text },
    { label: t('importExport.counts.updated'), rowCount: summary.updatedCount, color: tones.blue.text },
    { label: t('importExport.counts.skipped'), rowCount: summary.skippedRows.length, color: tones.red.text },
  ];
  return (
    <FigureTiles
      figures={tiles.map(({ label, rowCount, color }) => ({
        label,
        value: formatInteger(rowCount),
        color: rowCount > 0 ? color : textColor,
      }))}
    />
  );
}
