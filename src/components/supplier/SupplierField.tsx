import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { findParty } from '@/services/parties/findParty';
import type { FieldProps } from '@/ui/fields/FieldFrame';
import { PickerField } from '@/ui/fields/PickerField';
import { OptionRow } from '@/ui/OptionRow';
import { RowGroup } from '@/ui/RowGroup';

import { useServiceQuery } from '../data/useServiceQuery';
import { PartyPickerSheet } from '../party/PartyPickerSheet';

interface SupplierFieldProps extends Omit<FieldProps, 'label'> {
  /** The supplier's id, or null for none. */
  value: string | null;
  onChange: (supplierId: string | null) => unknown;
}

/** Picks a supplier, creates one, or clears the choice. */
export function SupplierField({ value, onChange, error, ...fieldProps }: SupplierFieldProps) {
  const { t, formatError } = useLocalization();
  const supplier = useServiceQuery(findParty, { partyType: 'supplier', partyId: value });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noSupplierText = t('customers.supplier.none');

  async function clearSupplier() {
    await onChange(null);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('customers.supplier.label')}
        valueText={supplier.data?.name ?? null}
        placeholder={value === null ? noSupplierText : ''}
        error={supplier.error ? formatError(supplier.error) : error}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <PartyPickerSheet
          partyType="supplier"
          header={
            <RowGroup>
              <OptionRow title={noSupplierText} isSelected={value === null} onPress={clearSupplier} />
            </RowGroup>
          }
          onSelect={(party) => onChange(party.id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
