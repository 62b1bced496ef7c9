import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (value: string) => void;
}

export function TextField({ label, error, hint, trailing, style, onChange, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      trailing={trailing}
      style={style}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { marginEnd: 10 },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
