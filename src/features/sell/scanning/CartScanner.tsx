import { ProductScanner } from '@/components/scanner/ProductScanner';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { useIsAnySheetOpen } from '@/ui/sheets/openSheetCount';

import { useCartState } from '../cart/CartProvider';

interface CartScannerProps {
  onScan: (code: string) => unknown;
  hasUnsoldScan: boolean;
}

/** The camera above the cart. Its caption names the line that was just added. */
export function CartScanner({ hasUnsoldScan, onScan }: CartScannerProps) {
  const { t } = useLocalization();
  const isSheetOpen = useIsAnySheetOpen();
  const addedLine = useCartState((state) => state.addedLine);
  const message =
    addedLine && !hasUnsoldScan ? t('sell.lineAdded', { name: formatLineName(addedLine, t) }) : null;
  return (
    <ProductScanner
      caption={message === null ? null : { kind: 'success', message }}
      isPaused={isSheetOpen}
      onScan={onScan}
    />
  );
}
