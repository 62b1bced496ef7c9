import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { ScanSheet } from '@/components/scanner/ScanSheet';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import type { SalesFilter } from '@/services/sales/listSales';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { SearchField } from '@/ui/fields/SearchField';
import { IconButton } from '@/ui/IconButton';

interface SalesHistoryToolbarProps {
  filter: SalesFilter;
  onChange: (filter: SalesFilter) => void;
}

export function SalesHistoryToolbar({ filter, onChange }: SalesHistoryToolbarProps) {
  const { t, formatDate } = useLocalization();
  const [isScanSheetOpen, setIsScanSheetOpen] = useState(false);
  const setQuery = (query: string) => onChange({ query });
  return (
    <ScreenToolbar>
      <SearchField
        label={t('sales.search')}
        value={filter.query ?? ''}
        onChange={setQuery}
        trailing={
          <IconButton
            icon={ScanBarcode}
            variant="primary"
            label={t('common.scanner.scan')}
            onPress={() => setIsScanSheetOpen(true)}
          />
        }
      />
      {filter.businessDate !== undefined && (
        <ChipRow>
          <Chip
            icon={X}
            hint={t('common.remove')}
            label={formatDate(filter.businessDate)}
            isSelected
            onPress={() => onChange({})}
          />
        </ChipRow>
      )}
      {isScanSheetOpen && <ScanSheet onScan={setQuery} onClose={() => setIsScanSheetOpen(false)} />}
    </ScreenToolbar>
  );
}
