import { View } from 'react-native';

import { FittedText } from '@/ui/FittedText';
import { Text } from '@/ui/Text';

interface TotalHeadlineProps {
  label: string;
  value: string;
  valueColor?: string;
  caption?: string;
}

/** The large figure of a screen or a sheet. */
export function TotalHeadline({ label, value, valueColor, caption }: TotalHeadlineProps) {
  return (
    <View>
      <View accessible aria-label={`${label}: ${value}`}>
        <Text variant="secondary" align="center">
          {label}
        </Text>
        <FittedText variant="amount" align="center" color={valueColor}>
          {value}
        </FittedText>
      </View>
      {caption !== undefined && (
        <Text variant="secondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}
