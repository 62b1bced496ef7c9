import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is edited in a sheet that onPress opens. */
export function PickerField({ valueText, placeholder = '', icon, onPress, ...fieldProps }: PickerFieldProps) {
  const theme = useTheme();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        label={fieldProps.label}
        aria-valuetext={valueText ?? placeholder}
        onPress={openPicker}
        style={styles.control}
      >
        <Text color={valueText === null ? theme.secondaryText : theme.text} style={layoutStyles.fill}>
          {valueText ?? placeholder}
        </Text>
        {icon && <Icon icon={icon} size={20} color={theme.secondaryText} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingEnd: 10,
    paddingVertical: 4,
  },
});
