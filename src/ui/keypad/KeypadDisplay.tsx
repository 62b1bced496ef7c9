import { View } from 'react-native';

import { FittedText } from '../FittedText';
import { Text } from '../Text';
import { useTheme } from '../theme';
import type { KeypadInput } from './useKeypadInput';

export function KeypadDisplay({ input, caption }: { input: KeypadInput; caption?: string }) {
  const theme = useTheme();
  return (
    <View>
      <FittedText
        aria-live="polite"
        variant="amount"
        align="center"
        color={input.value === null ? theme.inputBorder : theme.text}
      >
        {input.displayText}
      </FittedText>
      {caption !== undefined && (
        <Text variant="secondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}
