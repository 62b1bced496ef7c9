import Delete from 'lucide-react-native/icons/delete';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '../tokens';
import { useIsShortScreen } from '../useIsShortScreen';
import { KEYPAD_ROWS, type KeypadKey } from './keypadText';

const KEY_HEIGHT = 58;

interface KeypadProps {
  input: {
    pressKey: (key: KeypadKey) => void;
    /** Selects the decimal separator or 00 as the key left of 0. When omitted, there is no such key. */
    hasFraction?: boolean;
  };
}

/** Keeps its left-to-right order in every language. */
export function Keypad({ input }: KeypadProps) {
  const theme = useTheme();
  const { t, decimalSeparator } = useLocalization();
  const height = useIsShortScreen() ? TOUCH_TARGET_SIZE : KEY_HEIGHT;
  const keyLabels: Partial<Record<KeypadKey, string>> = {
    '.': t('common.decimalSeparator'),
    backspace: t('common.backspace'),
  };

  function renderKey(layoutKey: KeypadKey) {
    if (layoutKey === '.' && input.hasFraction === undefined) {
      return <View key={layoutKey} style={styles.key} />;
    }
    const key = layoutKey === '.' && !input.hasFraction ? '00' : layoutKey;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={keyLabels[key] ?? key}
        onPress={() => input.pressKey(key)}
        style={({ pressed }) => [styles.key, { height }, pressed && { backgroundColor: theme.fill }]}
      >
        {key === 'backspace' ? (
          <Icon icon={Delete} size={26} />
        ) : (
          <Text variant="title" weight={500}>
            {key === '.' ? decimalSeparator : key}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={{ direction: 'ltr' }}>
      {KEYPAD_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.medium },
});
