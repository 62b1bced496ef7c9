import type { ReactNode } from 'react';

import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onChange: (value: Value) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  async function selectOption(option: Option<Value>) {
    await onChange(option.value);
    props.onClose();
  }

  return (
    <Sheet {...props}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
