import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';
import { useTextFlexBasis } from './useTextFlexBasis';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A figure at the end of the row. It moves below the title when both do not fit. */
  value?: string;
  valueColor?: string;
  /** Shown below value. */
  detail?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** The accessibility label. Defaults to the row's plain-text parts. */
  label?: string;
  onPress?: () => unknown;
}

function renderSecondaryContent(content: ReactNode) {
  if (typeof content !== 'string') return content;
  return content === '' ? null : <Text variant="secondary">{content}</Text>;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  valueColor,
  detail,
  trailing,
  hasChevron,
  label,
  onPress,
  ...props
}: ListRowProps) {
  const theme = useTheme();
  const flexBasis = useTextFlexBasis();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis }]}>
          <Text weight={500} numberOfLines={3}>
            {title}
          </Text>
          {renderSecondaryContent(subtitle)}
        </View>
        {(value !== undefined || Boolean(detail)) && (
          <View style={styles.values}>
            {value !== undefined && (
              <Text weight={600} color={valueColor}>
                {value}
              </Text>
            )}
            {renderSecondaryContent(detail)}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={20} color={theme.secondaryText} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const textParts = [title, subtitle, value, detail]
    .filter((part) => typeof part === 'string')
    .filter(Boolean);
  return (
    <Touchable label={label ?? textParts.join(', ')} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // With flexShrink, Yoga would set the basis of a row's only flexible child to 0, and the row would not wrap.
  titles: { flexGrow: 1 },
  values: { maxWidth: '100%', alignItems: 'flex-end', marginStart: 'auto' },
});
