import { View } from 'react-native';

import { FittedText } from '../FittedText';
import { Text } from '../Text';
import { useTheme, type Tone } from '../theme';
import type { KeypadInput } from './useKeypadInput';

export interface KeypadDisplayProps {
  input: KeypadInput;
  /** Shown below the typed number. */
  caption?: string;
  captionTone?: Tone;
}

export function KeypadDisplay({ input, caption, captionTone = 'neutral' }: KeypadDisplayProps) {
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
        <Text variant="secondary" color={theme.tones[captionTone].text} align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}
