import { ProductScanner } from '@/components/scanner/ProductScanner';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';

import { useCartState } from '../cart/CartProvider';

interface CartScannerProps {
  onScan: (code: string) => unknown;
  isPaused: boolean;
  hasUnsoldScan: boolean;
}

/** The camera above the cart. Its caption names the line that was just added. */
export function CartScanner({ hasUnsoldScan, ...props }: CartScannerProps) {
  const { t } = useLocalization();
  const addedLine = useCartState((state) => state.addedLine);
  const message =
    addedLine && !hasUnsoldScan ? t('sell.lineAdded', { name: formatLineName(addedLine, t) }) : null;
  return <ProductScanner caption={message === null ? null : { kind: 'success', message }} {...props} />;
}
