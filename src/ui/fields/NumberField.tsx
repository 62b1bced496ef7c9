import { useState } from 'react';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { useNumberFormat, type NumberKind } from '../keypad/useNumberFormat';
import { NumberSheet } from '../sheets/NumberSheet';

interface NumberFieldProps extends FieldProps {
  kind: NumberKind;
  value: number | null;
  onChange: (value: number | null) => unknown;
  placeholder?: string;
  getCaption?: (value: number | null) => string | undefined;
}

/** Uses the app's keypad, because the system keypad follows the phone's region instead of the currency. */
export function NumberField({ kind, value, onChange, getCaption, ...fieldProps }: NumberFieldProps) {
  const { formatValue } = useNumberFormat(kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={value === null ? null : formatValue(value)}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <NumberSheet
          title={fieldProps.label}
          kind={kind}
          initialValue={value}
          getCaption={getCaption}
          onSubmit={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
