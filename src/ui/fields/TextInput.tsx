import { useEffect, useRef, type ComponentProps, type ComponentRef } from 'react';
import { TextInput as NativeTextInput, Platform, StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { useTheme } from '../theme';
import { TRANSITION_DURATION_MS } from '../tokens';
import { getFontFamily, TEXT_VARIANTS } from '../typography';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

export function TextInput({ style, autoFocus = false, ...props }: TextInputProps) {
  const theme = useTheme();
  const { language, direction } = useLocalization();
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  // Android opens no keyboard for a field that is focused before its modal's window is.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      placeholderTextColor={theme.secondaryText}
      cursorColor={theme.primary}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maximumScale}
      style={[
        styles.input,
        // Unlike Text, TextInput does not take its alignment from the layout direction.
        {
          color: theme.text,
          fontFamily: getFontFamily(language, 400),
          textAlign: direction === 'rtl' ? 'right' : 'left',
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
