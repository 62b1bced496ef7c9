import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { useLocalization } from '@/i18n/useLocalization';
import { listCategories } from '@/services/catalog/categories';
import { startStockCount } from '@/services/stockCounts/stockCountDraft';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SelectField } from '@/ui/fields/SelectField';

export function StockCountSetup() {
  const { t } = useLocalization();
  const categoriesQuery = useServiceQuery(listCategories);
  const startCount = useCommand(startStockCount);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  return (
    <QueryView query={categoriesQuery}>
      {(categories) => (
        <EmptyState
          icon={ClipboardList}
          title={t('purchasing.count.setupTitle')}
          message={t('purchasing.count.setupMessage')}
        >
          {categories.length > 0 && (
            <SelectField
              label={t('purchasing.count.scope')}
              options={[
                { value: null, label: t('purchasing.count.wholeShop') },
                ...categories.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={categoryId}
              onChange={setCategoryId}
            />
          )}
          <Button
            icon={ScanBarcode}
            label={t('purchasing.count.start')}
            onPress={() => startCount({ categoryId })}
          />
        </EmptyState>
      )}
    </QueryView>
  );
}
