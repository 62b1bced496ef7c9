import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import { addCountedQuantity } from '@/services/stockCounts/countedQuantity';
import type { StockCountProgress } from '@/services/stockCounts/stockCountProgress';
import { Button } from '@/ui/Button';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { CountedProductList } from './CountedProductList';
import { CountQuantitySheet } from './CountQuantitySheet';
import { UncountedProductList } from './UncountedProductList';
import { useCountSelection } from './useCountSelection';
import { ProductEntry } from '../entry/ProductEntry';

export function StockCountEditor({ progress }: { progress: StockCountProgress }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const addQuantity = useCommand(addCountedQuantity);
  const [isCountedListVisible, setIsCountedListVisible] = useState(true);
  const { selection, selectProduct, clearSelection } = useCountSelection();

  return (
    <>
      <ProductEntry canCreateProduct onAddQuantity={addQuantity} onSelectProduct={selectProduct}>
        <ScreenToolbar>
          <SegmentedControl
            label={t('purchasing.count.title')}
            options={[
              {
                value: true,
                label: t('purchasing.count.countedTab', { total: progress.countedProductCount }),
              },
              {
                value: false,
                label: t('purchasing.count.uncountedTab', { total: progress.uncountedProductCount }),
              },
            ]}
            value={isCountedListVisible}
            onChange={setIsCountedListVisible}
          />
        </ScreenToolbar>
        {isCountedListVisible ? (
          <CountedProductList onSelect={selectProduct} />
        ) : (
          <UncountedProductList onSelect={selectProduct} />
        )}
        {progress.countedProductCount > 0 && (
          <ScreenFooter>
            <Button
              label={t('purchasing.count.review')}
              onPress={() => navigation.navigate('StockCountReview')}
            />
          </ScreenFooter>
        )}
      </ProductEntry>
      {selection && <CountQuantitySheet {...selection} onClose={clearSelection} />}
    </>
  );
}
