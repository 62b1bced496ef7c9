import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface StepAction {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

interface StepperProps {
  valueText: string;
  /** A press on the value, which opens a keypad. */
  edit: StepAction;
  decrease?: StepAction & { icon?: LucideIcon };
  increase?: StepAction;
}

function StepButton({ icon, ...action }: StepAction & { icon: LucideIcon }) {
  return (
    <Touchable hitSlop={4} style={styles.button} {...action}>
      <Icon icon={icon} size={18} />
    </Touchable>
  );
}

export function Stepper({ valueText, edit, decrease, increase }: StepperProps) {
  const theme = useTheme();
  return (
    <View style={[styles.stepper, { backgroundColor: theme.background }]}>
      {decrease && <StepButton {...decrease} icon={decrease.icon ?? Minus} />}
      <Touchable
        aria-valuetext={valueText}
        hitSlop={{ top: 4, bottom: 4 }}
        style={[styles.value, !increase && styles.valueWithoutButtons]}
        {...edit}
      >
        <Text weight={600}>{valueText}</Text>
      </Touchable>
      {increase && <StepButton {...increase} icon={Plus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { minWidth: 104, minHeight: 40, flexDirection: 'row', borderRadius: RADIUS.full },
  button: { width: 40, alignItems: 'center', justifyContent: 'center' },
  value: { flexGrow: 1, minWidth: 24, alignItems: 'center', justifyContent: 'center' },
  valueWithoutButtons: { paddingHorizontal: 12 },
});
