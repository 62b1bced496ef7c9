import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** Three tiles fit the narrowest screen. The width follows the text size, so that tiles wrap before words do. */
const MINIMUM_TILE_WIDTH = 88;

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

/** One of several equally wide actions in a wrapping row. */
export function ActionTile({ icon, ...props }: ActionTileProps) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      style={[styles.tile, { flexBasis: MINIMUM_TILE_WIDTH * fontScale, backgroundColor: theme.surface }]}
      {...props}
    >
      <Icon icon={icon} color={theme.primary} />
      <Text variant="secondary" weight={500} color={theme.text} align="center">
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
  },
});
