import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { CatalogIconName } from '@/domain/appearance';
import { useLocalization } from '@/i18n/useLocalization';
import { listCategories } from '@/services/catalog/categories';
import { Button } from '@/ui/Button';
import { CATALOG_ICONS } from '@/ui/catalogIcons';
import { PickerField } from '@/ui/fields/PickerField';
import { Sheet } from '@/ui/sheets/Sheet';

import { IconGrid } from '../IconGrid';

interface IconFieldProps {
  /** The category whose tint the icons are shown in. */
  categoryId: string | null;
  value: CatalogIconName | null;
  onChange: (icon: CatalogIconName | null) => void;
}

export function IconField({ categoryId, value, onChange }: IconFieldProps) {
  const { t } = useLocalization();
  const category = useServiceQuery(listCategories).data?.find(({ id }) => id === categoryId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectIcon(icon: CatalogIconName | null) {
    onChange(icon);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('stock.fields.icon')}
        valueText={value && t(`stock.icons.${value}`)}
        placeholder={t('stock.form.automaticIcon')}
        icon={value ? CATALOG_ICONS[value] : ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('stock.fields.icon')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            value && (
              <Button variant="secondary" label={t('common.remove')} onPress={() => selectIcon(null)} />
            )
          }
        >
          <IconGrid tint={category?.tint ?? null} value={value} onChange={selectIcon} />
        </Sheet>
      )}
    </>
  );
}
