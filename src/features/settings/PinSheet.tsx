import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { PIN_LENGTH } from '@/services/session/ownerPin';
import { Keypad } from '@/ui/keypad/Keypad';
import type { KeypadKey } from '@/ui/keypad/keypadText';
import { Sheet } from '@/ui/sheets/Sheet';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useAsyncAction } from '@/ui/useAsyncAction';

interface PinSheetProps {
  title: string;
  /** Called after the last digit. An error is shown and the digits are cleared. */
  onSubmit: (pin: string) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

function PinEntry({ onSubmit }: Pick<PinSheetProps, 'onSubmit'>) {
  const theme = useTheme();
  const { t } = useLocalization();
  const [digits, setDigits] = useState('');
  const { runAction: submitPin, isPending } = useAsyncAction(onSubmit);
  const digitCount = isPending ? PIN_LENGTH : digits.length;

  function pressKey(key: KeypadKey) {
    const nextDigits = key === 'backspace' ? digits.slice(0, -1) : digits + key;
    setDigits(nextDigits.length < PIN_LENGTH ? nextDigits : '');
    if (nextDigits.length === PIN_LENGTH) submitPin(nextDigits);
  }

  return (
    <>
      <View
        accessible
        aria-label={t('settings.pin.progress', { digitCount, length: PIN_LENGTH })}
        style={[styles.dots, { direction: 'ltr' }]}
      >
        {range(PIN_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: theme.primary },
              index < digitCount && { backgroundColor: theme.primary },
            ]}
          />
        ))}
      </View>
      <Keypad input={{ pressKey }} />
    </>
  );
}

export function PinSheet({ onSubmit, footer, ...sheetProps }: PinSheetProps) {
  // In the footer, the keypad keeps its position when an error appears or clears.
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <PinEntry onSubmit={onSubmit} />
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 20, paddingVertical: 20 },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADIUS.full },
});
