import { useLocalization } from '@/i18n/useLocalization';
import { PAPER_WIDTHS_MM, type PaperWidthMm } from '@/services/receipts/receiptSettings';
import { SegmentedControl } from '@/ui/SegmentedControl';

interface PaperWidthControlProps {
  value: PaperWidthMm;
  onChange: (paperWidthMm: PaperWidthMm) => unknown;
}

export function PaperWidthControl({ value, onChange }: PaperWidthControlProps) {
  const { t } = useLocalization();
  return (
    <SegmentedControl
      label={t('sales.paperWidth')}
      options={PAPER_WIDTHS_MM.map((width) => ({ value: width, label: t('sales.paperSize', { width }) }))}
      value={value}
      onChange={onChange}
    />
  );
}
