import { ProductScanner } from '@/components/scanner/ProductScanner';
import { useLocalization } from '@/i18n/useLocalization';

import { useCartState } from '../cart/CartProvider';
import { formatLineName } from '../cart/formatLineName';

/** The camera above the cart. Its caption names the newest line. */
export function CartScanner(props: { onScan: (code: string) => unknown; isPaused: boolean }) {
  const { t } = useLocalization();
  const newestLine = useCartState(({ cart, removal }) => (removal ? undefined : cart.lines[0]));
  return (
    <ProductScanner
      caption={
        newestLine && {
          kind: 'success',
          message: t('sell.lineAdded', { name: formatLineName(newestLine, t) }),
        }
      }
      {...props}
    />
  );
}
