import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { OptionSheet, type Option } from '../sheets/OptionSheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        valueText={selectedOption?.label ?? null}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
