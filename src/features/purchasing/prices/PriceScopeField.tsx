import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { PartyPickerSheet } from '@/components/party/PartyPickerSheet';
import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import { listCategories } from '@/services/catalog/categories';
import type { PriceScope } from '@/services/pricing/priceChangeInputSchema';
import { PickerField } from '@/ui/fields/PickerField';
import { NavigationRow } from '@/ui/NavigationRow';
import { OptionRow } from '@/ui/OptionRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { Sheet } from '@/ui/sheets/Sheet';

import { ProductSelectionSheet } from './ProductSelectionSheet';

export interface LabeledScope {
  scope: PriceScope;
  label: string;
}

interface PriceScopeFieldProps {
  value: LabeledScope;
  onChange: (value: LabeledScope) => void;
}

export function PriceScopeField({ value, onChange }: PriceScopeFieldProps) {
  const { t } = useLocalization();
  const categoriesQuery = useServiceQuery(listCategories);
  const [openSheet, setOpenSheet] = useState<'scope' | 'supplier' | 'selection' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const allProductsLabel = t('purchasing.prices.allProducts');

  function selectScope(scope: PriceScope, label: string) {
    onChange({ scope, label });
    closeSheet();
  }

  return (
    <>
      <PickerField
        label={t('purchasing.prices.scope')}
        valueText={value.label}
        icon={ChevronDown}
        onPress={() => setOpenSheet('scope')}
      />
      {openSheet === 'scope' && (
        <Sheet title={t('purchasing.prices.scope')} onClose={closeSheet}>
          <RowGroup>
            <NavigationRow
              icon={Store}
              tone="green"
              title={allProductsLabel}
              onPress={() => selectScope({}, allProductsLabel)}
            />
            <NavigationRow
              icon={Truck}
              tone="blue"
              title={t('purchasing.prices.supplierScope')}
              onPress={() => setOpenSheet('supplier')}
            />
            <NavigationRow
              icon={ListChecks}
              tone="purple"
              title={t('purchasing.prices.selectionScope')}
              onPress={() => setOpenSheet('selection')}
            />
          </RowGroup>
          {Boolean(categoriesQuery.data?.length) && (
            <SectionTitle title={t('purchasing.prices.categoryScope')} />
          )}
          <QueryView query={categoriesQuery}>
            {(categories) => (
              <RowGroup>
                {categories.map((category) => (
                  <OptionRow
                    key={category.id}
                    leading={<ProductIcon product={category} size={40} />}
                    title={category.name}
                    isSelected={category.id === value.scope.categoryId}
                    onPress={() => selectScope({ categoryId: category.id }, category.name)}
                  />
                ))}
              </RowGroup>
            )}
          </QueryView>
        </Sheet>
      )}
      {openSheet === 'supplier' && (
        <PartyPickerSheet
          partyType="supplier"
          onSelect={({ id, name }) => selectScope({ supplierId: id }, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'selection' && (
        <ProductSelectionSheet
          initialProductIds={value.scope.productIds ?? []}
          onSubmit={(productIds) =>
            selectScope({ productIds }, t('common.productCount', { count: productIds.length }))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
