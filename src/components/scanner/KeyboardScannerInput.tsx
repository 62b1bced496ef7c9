import { useRef, type ComponentRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { normalizeDigits } from '@/domain/decimalText';
import { useLocalization } from '@/i18n/useLocalization';

const REFOCUS_DELAY_MS = 50;

/**
 * Receives codes from a Bluetooth or USB scanner that types like a keyboard. It keeps the focus while it is
 * mounted, so unmount it when another field needs the focus.
 */
export function KeyboardScannerInput({ onScan }: { onScan: (code: string) => void }) {
  const { t } = useLocalization();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const consumedTextRef = useRef('');

  // The field is never cleared, because an asynchronous clear would cut into the next scan. Each submit
  // yields the text after the previous one, which also makes Android's repeated submit yield nothing.
  function consumeText(text: string) {
    const newText = text.startsWith(consumedTextRef.current)
      ? text.slice(consumedTextRef.current.length)
      : text;
    consumedTextRef.current = text;
    if (newText.trim() !== '') onScan(normalizeDigits(newText.trim()));
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('common.scanner.keyboardScanner')}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={(event) => consumeText(event.nativeEvent.text)}
      onBlur={() => setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS)}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
