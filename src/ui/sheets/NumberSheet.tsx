import { useLocalization } from '@/i18n/useLocalization';

import { KeypadSheet } from './KeypadSheet';
import { useKeypadInput } from '../keypad/useKeypadInput';
import type { NumberKind } from '../keypad/useNumberFormat';

interface NumberSheetProps {
  title: string;
  kind: NumberKind;
  initialValue?: number | null;
  /** Describes the value while it is typed, for example its margin. */
  getCaption?: (value: number | null) => string | undefined;
  /** value is null when nothing is typed. The sheet closes when it resolves. */
  onSubmit: (value: number | null) => unknown;
  onClose: () => void;
}

/** Edits one number. For a sheet with further controls, use KeypadSheet. */
export function NumberSheet({ title, kind, initialValue, getCaption, onSubmit, onClose }: NumberSheetProps) {
  const { t } = useLocalization();
  const input = useKeypadInput(kind, initialValue);

  async function submitValue() {
    await onSubmit(input.value);
    onClose();
  }

  return (
    <KeypadSheet
      title={title}
      input={input}
      caption={getCaption?.(input.value)}
      submitLabel={t('common.done')}
      canSubmit
      onSubmit={submitValue}
      onClose={onClose}
    />
  );
}
