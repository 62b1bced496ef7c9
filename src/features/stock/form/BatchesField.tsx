import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCurrentDate } from '@/components/contexts';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Quantity, Unit } from '@/domain/quantity';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { DateSheet } from '@/ui/sheets/DateSheet';

import type { ProductFormValues } from './productFormValues';

type DraftBatch = ProductFormValues['batches'][number];

interface BatchesFieldProps {
  unit: Unit;
  /** The quantity that a new batch starts with, when it is positive. */
  undatedQuantity: Quantity;
  value: DraftBatch[];
  onChange: (batches: DraftBatch[]) => void;
  error?: string;
}

export function BatchesField({ unit, undatedQuantity, value: batches, onChange, error }: BatchesFieldProps) {
  const { t } = useLocalization();
  const currentDate = useCurrentDate();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const incompleteBatch = batches.find((batch) => !batch.quantity);

  function openDateSheet() {
    Keyboard.dismiss();
    setIsDateSheetOpen(true);
  }

  function addBatch(expiryDate: CalendarDate) {
    onChange([...batches, { expiryDate, quantity: undatedQuantity > 0 ? undatedQuantity : null }]);
    setIsDateSheetOpen(false);
  }

  function renderBatch(batch: DraftBatch, index: number) {
    const updateBatch = (patch: Partial<DraftBatch>) =>
      onChange(batches.map((other) => (other === batch ? { ...batch, ...patch } : other)));
    const removeBatch = () => onChange(batches.filter((other) => other !== batch));
    return (
      <FieldRow key={index}>
        <DateField
          label={t('stock.fields.expiryDate')}
          value={batch.expiryDate}
          onChange={(expiryDate) => updateBatch({ expiryDate })}
        />
        <NumberField
          kind={unit}
          label={t('stock.fields.batchQuantity')}
          value={batch.quantity}
          error={batch === incompleteBatch ? error : undefined}
          onChange={(quantity) => updateBatch({ quantity })}
          trailing={
            <IconButton icon={X} variant="plain" label={t('stock.form.removeBatch')} onPress={removeBatch} />
          }
        />
      </FieldRow>
    );
  }

  return (
    <>
      {batches.map(renderBatch)}
      {error !== undefined && !incompleteBatch && <Notice tone="red" message={error} />}
      <Button variant="text" icon={CalendarPlus} label={t('stock.form.addBatch')} onPress={openDateSheet} />
      {isDateSheetOpen && (
        <DateSheet
          title={t('stock.fields.expiryDate')}
          value={null}
          currentDate={currentDate}
          onSelect={addBatch}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}
