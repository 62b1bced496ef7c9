import { useState } from 'react';

import type { DeliveryDraftLine } from '@/services/deliveries/deliveryDraftLines';
import type { KeypadKey } from '@/ui/keypad/keypadText';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';

export type LineField = 'quantity' | 'unitCost' | 'fixedAmount' | 'newSalePrice';
export type LineEditor = ReturnType<typeof useLineEditor>;

/** Edits the numbers of a line with one keypad, which types into activeField. */
export function useLineEditor(initialLine: DeliveryDraftLine) {
  const [activeField, setActiveField] = useState<LineField>('quantity');
  const [expiryDate, setExpiryDate] = useState(initialLine.expiryDate);
  const inputs = {
    quantity: useKeypadInput(initialLine.product.unit, initialLine.quantity),
    unitCost: useKeypadInput('money', initialLine.unitCost),
    fixedAmount: useKeypadInput('money', initialLine.fixedAmount),
    newSalePrice: useKeypadInput('money', initialLine.newSalePrice),
  };

  function selectField(field: LineField) {
    // setValue marks the text as a preset, so that the next digit replaces it.
    inputs[field].setValue(inputs[field].value);
    setActiveField(field);
  }

  function pressKey(key: KeypadKey) {
    inputs[activeField].pressKey(key);
    // unitCost and fixedAmount derive from each other, so only the last typed one is kept.
    if (activeField === 'unitCost') inputs.fixedAmount.setValue(null);
    if (activeField === 'fixedAmount') inputs.unitCost.setValue(null);
  }

  const line: DeliveryDraftLine = {
    ...initialLine,
    quantity: inputs.quantity.value ?? 0,
    unitCost: inputs.unitCost.value,
    fixedAmount: inputs.fixedAmount.value,
    newSalePrice: inputs.newSalePrice.value,
    expiryDate,
  };
  const keypadInput = { pressKey, hasFraction: inputs[activeField].hasFraction };
  return { line, inputs, keypadInput, activeField, selectField, setExpiryDate };
}
