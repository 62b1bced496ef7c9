import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './theme';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => unknown;
}

export function OptionRow({ isSelected, ...props }: OptionRowProps) {
  const theme = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color={theme.primary} />}
      {...props}
    />
  );
}
