import Pause from 'lucide-react-native/icons/pause';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import type { Cart } from '@/domain/cart/Cart';
import { priceCart } from '@/domain/cart/priceCart';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { listHeldCarts } from '@/services/cart/heldCarts';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/sheets/Sheet';

import { useSwitchCart } from '../cart/useSwitchCart';

export function HeldCartsSheet({ onClose }: { onClose: () => void }) {
  const { t, formatMoney, formatRelativeDateTime } = useLocalization();
  const query = useServiceQuery(listHeldCarts);
  const switchCart = useSwitchCart();

  async function resumeCart(cart: Cart) {
    await switchCart(cart);
    onClose();
  }

  return (
    <Sheet title={t('sell.heldCarts')} onClose={onClose}>
      <QueryView query={query}>
        {(heldCarts) => (
          <RowGroup>
            {heldCarts.map(({ cart, heldAt }) => (
              <ListRow
                key={cart.id}
                leading={<IconTile icon={Pause} tone="yellow" />}
                title={cart.lines.map((line) => formatLineName(line, t)).join(' · ')}
                subtitle={formatRelativeDateTime(heldAt)}
                value={formatMoney(priceCart(cart).total)}
                onPress={() => resumeCart(cart)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <ScanRefusalInput />
    </Sheet>
  );
}
