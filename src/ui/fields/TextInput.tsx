import type { ComponentPropsWithRef } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { useTheme } from '../theme';
import { getFontFamily, TEXT_VARIANTS } from '../typography';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

export function TextInput({ style, ...props }: TextInputProps) {
  const theme = useTheme();
  const { language, direction } = useLocalization();
  return (
    <NativeTextInput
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
