import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../Button';
import { Sheet } from './Sheet';
import { Keypad } from '../keypad/Keypad';
import { KeypadDisplay, type KeypadDisplayProps } from '../keypad/KeypadDisplay';

/** With a hardware keyboard or scanner, iPadOS reports its shortcut bar as a keyboard. */
const MAXIMUM_SHORTCUT_BAR_HEIGHT = 100;

export interface KeypadSheetProps extends KeypadDisplayProps {
  title: string;
  submitLabel: string;
  /** Defaults to true once a number is typed. With nothing typed, onSubmit receives 0. */
  canSubmit?: boolean;
  /** The caller closes the sheet. An error is shown inside it. */
  onSubmit: (value: number) => unknown;
  onClose: () => void;
  hasUnsavedChanges?: boolean;
  /** Shown between the number and the keypad. */
  children?: ReactNode;
}

export function KeypadSheet({
  input,
  caption,
  captionTone,
  submitLabel,
  canSubmit,
  onSubmit,
  children,
  ...props
}: KeypadSheetProps) {
  // The system keyboard replaces the keypad while a text field among children has focus.
  const isSystemKeyboardVisible = useKeyboardState(
    (state) => state.isVisible && state.height > MAXIMUM_SHORTCUT_BAR_HEIGHT,
  );
  return (
    <Sheet
      {...props}
      footer={
        <>
          {!isSystemKeyboardVisible && <Keypad input={input} />}
          <Button
            label={submitLabel}
            disabled={!(canSubmit ?? input.value !== null)}
            onPress={() => onSubmit(input.value ?? 0)}
          />
        </>
      }
    >
      <KeypadDisplay input={input} caption={caption} captionTone={captionTone} />
      {children}
    </Sheet>
  );
}
