import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pause from 'lucide-react-native/icons/pause';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { StyleSheet, View } from 'react-native';

import { useServiceQuery } from '@/components/data/useServiceQuery';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { priceCart } from '@/domain/cart/priceCart';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { listHeldCarts } from '@/services/cart/heldCarts';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useCartState, useCartStore } from './CartProvider';
import type { SetSellSheet } from '../SellSheets';

interface CartFooterProps {
  setSheet: SetSellSheet;
  /** Omitted where the cart is always visible. */
  viewToggle?: { isCartVisible: boolean; onPress: () => void };
}

export function CartFooter({ setSheet, viewToggle }: CartFooterProps) {
  const theme = useTheme();
  const { t, formatMoney } = useLocalization();
  const navigation = useNavigation();
  const store = useCartStore();
  const { cart, addedLine, removal } = useCartState((state) => state);
  const { data: heldCarts = [] } = useServiceQuery(listHeldCarts);
  const hasLines = cart.lines.length > 0;
  const total = formatMoney(priceCart(cart).total);
  const addedText = addedLine ? `${t('sell.lineAdded', { name: formatLineName(addedLine, t) })}. ` : '';
  useAnnouncement(hasLines ? `${addedText}${t('common.total')} ${total}` : null);
  if (!hasLines && !removal && heldCarts.length === 0) return null;

  const removedNames = removal?.removedLines.map((line) => formatLineName(line, t)) ?? [];
  return (
    <ScreenFooter>
      {removal && (
        <Notice
          tone="neutral"
          message={
            removedNames.length > 1 ? t('sell.cartCleared') : t('sell.lineRemoved', { name: removedNames[0] })
          }
          action={{ label: t('common.undo'), onPress: () => store.replaceCart(removal.previousCart) }}
        />
      )}
      {!hasLines && heldCarts.length > 0 && (
        <Button
          variant="secondary"
          icon={Pause}
          label={t('sell.heldCartCount', { count: heldCarts.length })}
          onPress={() => setSheet({ type: 'heldCarts' })}
        />
      )}
      {hasLines && (
        <View style={layoutStyles.row}>
          {viewToggle && (
            <Touchable
              label={t(viewToggle.isCartVisible ? 'sell.showProducts' : 'sell.showCart')}
              onPress={viewToggle.onPress}
              style={[styles.button, { backgroundColor: theme.tones.green.fill }]}
            >
              <Icon icon={viewToggle.isCartVisible ? LayoutGrid : ShoppingBasket} color={theme.primary} />
              {!viewToggle.isCartVisible && (
                <Text variant="heading" color={theme.primary}>
                  {cart.lines.length}
                </Text>
              )}
            </Touchable>
          )}
          <Touchable
            label={`${t('sell.charge')}, ${total}`}
            onPress={() => navigation.navigate('Payment')}
            style={[styles.button, styles.chargeButton, { backgroundColor: theme.primary }]}
          >
            <Text variant="heading" color={theme.onPrimary}>
              {t('sell.charge')}
            </Text>
            <Text variant="subtitle" color={theme.onPrimary}>
              {total}
            </Text>
          </Touchable>
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    minHeight: 56,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.medium,
  },
  chargeButton: { flex: 1, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
});
