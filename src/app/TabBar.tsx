import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { TAB_NAMES } from '@/components/navigation/Routes';
import { useStockAlertCount } from '@/features/alerts/useStockAlertCount';
import { useLocalization } from '@/i18n/useLocalization';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const MAXIMUM_BADGE_COUNT = 99;
const TAB_ICONS = { Sell: ShoppingBasket, Stock: Package, Customers: Users, Reports: ChartColumn, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const { t } = useLocalization();
  const stockAlertCount = useStockAlertCount();

  function selectTab(tabIndex: number) {
    const route = state.routes[tabIndex];
    if (!route) return;
    // On this event, the stack of an already selected tab pops to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (tabIndex !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: theme.surface, borderColor: theme.fill, paddingBottom: insets.bottom },
      ]}
    >
      {TAB_NAMES.map((tabName, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? theme.primary : theme.secondaryText;
        const label = t(`common.tabs.${tabName}`);
        const badgeCount = tabName === 'Stock' ? stockAlertCount : 0;
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isSelected}
            label={badgeCount > 0 ? `${label}, ${t('alerts.badge', { count: badgeCount })}` : label}
            onPress={() => selectTab(tabIndex)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? theme.tones.green.fill : theme.surface },
              ]}
            >
              <Icon icon={TAB_ICONS[tabName]} color={color} />
              {badgeCount > 0 && (
                <View style={[styles.badge, { backgroundColor: theme.tones.red.text }]}>
                  <Text variant="label" weight={600} color={theme.background} allowFontScaling={false}>
                    {badgeCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : badgeCount}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="label"
              weight={isSelected ? 600 : 500}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 128, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: {
    position: 'absolute',
    top: -3,
    end: 2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.full,
  },
  label: { letterSpacing: -0.2 },
});
