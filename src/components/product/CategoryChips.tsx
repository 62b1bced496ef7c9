import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { listCategories } from '@/services/catalog/categories';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';

import { useServiceQuery } from '../data/useServiceQuery';

interface CategoryChipsProps {
  /** A category id, or null for all categories. */
  value: string | null;
  onChange: (categoryId: string | null) => void;
  allLabel?: string;
  /** Chips that precede the categories. */
  children?: ReactNode;
}

export function CategoryChips({ value, onChange, allLabel, children }: CategoryChipsProps) {
  const { t } = useLocalization();
  const { data: categories = [] } = useServiceQuery(listCategories);
  if (categories.length === 0 && !children) return null;
  return (
    <ChipRow>
      {children}
      <Chip
        label={allLabel ?? t('common.allCategories')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {categories.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
