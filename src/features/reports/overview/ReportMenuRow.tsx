import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { NavigationRow, type NavigationRowProps } from '@/ui/NavigationRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

interface ReportMenuRowProps extends NavigationRowProps {
  isLocked: boolean;
  /** Replaces onPress while the row is locked. */
  onUpgrade: () => void;
}

export function ReportMenuRow({ isLocked, onUpgrade, ...rowProps }: ReportMenuRowProps) {
  const theme = useTheme();
  const { t } = useLocalization();
  if (!isLocked) return <NavigationRow {...rowProps} />;

  const { icon, tone, title, subtitle } = rowProps;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${t('reports.pro')}`}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      trailing={
        <View style={styles.lock}>
          <Icon icon={Lock} size={16} color={theme.secondaryText} />
          <Text variant="secondary">{t('reports.pro')}</Text>
        </View>
      }
      onPress={onUpgrade}
    />
  );
}

const styles = StyleSheet.create({ lock: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
