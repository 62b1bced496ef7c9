import { useState } from 'react';

import { parseDecimalText } from '@/domain/decimalText';

import { applyKeypadKey, type KeypadKey } from './keypadText';
import { useNumberFormat, type NumberKind } from './useNumberFormat';

export type KeypadInput = ReturnType<typeof useKeypadInput>;

/** Holds a number typed on the Keypad. The first digit replaces an initial or preset value. */
export function useKeypadInput(kind: NumberKind, initialValue: number | null = null) {
  const format = useNumberFormat(kind);
  const createPreset = (value: number | null) => ({
    text: value === null ? '' : format.toDecimalText(value),
    isPreset: true,
  });
  const [{ text }, setState] = useState(() => createPreset(initialValue));

  function pressKey(key: KeypadKey) {
    setState((state) => {
      const currentText = state.isPreset && key !== 'backspace' ? '' : state.text;
      return { text: applyKeypadKey(currentText, key, format), isPreset: false };
    });
  }

  return {
    /** Null while nothing is typed. */
    value: parseDecimalText(text, format.exponent),
    displayText: text === '' ? format.formatValue(0) : format.formatText(text),
    hasFraction: format.exponent > 0,
    pressKey,
    setValue: (value: number | null) => setState(createPreset(value)),
  };
}
