import Pause from 'lucide-react-native/icons/pause';
import Percent from 'lucide-react-native/icons/percent';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { View } from 'react-native';

import { priceCart } from '@/domain/cart/priceCart';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { layoutStyles } from '@/ui/layoutStyles';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { SectionTitle } from '@/ui/SectionTitle';
import { StatusMessage } from '@/ui/StatusMessage';
import { useTheme } from '@/ui/theme';
import { useIsNarrowScreen } from '@/ui/useIsNarrowScreen';

import { CartLineRow } from './CartLineRow';
import { useCartState, useCartStore } from './CartProvider';
import { useSwitchCart } from './useSwitchCart';
import type { SetSellSheet } from '../SellSheets';

export function CartPanel({ setSheet }: { setSheet: SetSellSheet }) {
  const theme = useTheme();
  const { t, formatMoney } = useLocalization();
  const isNarrowScreen = useIsNarrowScreen();
  const store = useCartStore();
  const cart = useCartState((state) => state.cart);
  const switchCart = useSwitchCart();
  const editDiscount = () => setSheet({ type: 'cartDiscount' });

  if (cart.lines.length === 0) {
    return (
      <ScrollContent>
        <StatusMessage icon={ShoppingBasket} title={t('sell.emptyCart')} message={t('sell.emptyCartHint')} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <SectionTitle title={t('common.itemCount', { count: cart.lines.length })}>
        <View style={[layoutStyles.row, layoutStyles.shrink]}>
          <Chip
            icon={isNarrowScreen ? undefined : Percent}
            label={t('sell.discount')}
            onPress={editDiscount}
          />
          <Chip
            icon={isNarrowScreen ? undefined : Pause}
            label={t('sell.hold')}
            onPress={() => switchCart()}
          />
        </View>
      </SectionTitle>
      <RowGroup>
        {cart.lines.map((line) => (
          <CartLineRow key={line.id} line={line} setSheet={setSheet} />
        ))}
        {cart.discount && (
          <ListRow
            title={t('sell.cartDiscount')}
            value={formatMoney(-priceCart(cart).cartDiscount)}
            valueColor={theme.primary}
            onPress={editDiscount}
          />
        )}
      </RowGroup>
      {cart.lines.length > 1 && (
        <Button variant="text" label={t('sell.clearCart')} onPress={() => store.removeLines(cart.lines)} />
      )}
    </ScrollContent>
  );
}
