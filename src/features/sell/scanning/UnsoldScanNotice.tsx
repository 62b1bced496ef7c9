import { useIsOwner } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { useProductLimit } from '@/components/product/useProductLimit';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import { reactivateProduct } from '@/services/catalog/archiveProduct';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { SetSellSheet } from '../SellSheets';
import { useAmountLine } from '../useAmountLine';
import type { UnsoldScan } from '../useCartEntry';

interface UnsoldScanNoticeProps {
  scan: UnsoldScan;
  setSheet: SetSellSheet;
  addCode: (code: string) => Promise<void>;
}

/** Offers the next step without blocking the next scan. */
export function UnsoldScanNotice({
  scan: { code, archivedProduct },
  setSheet,
  addCode,
}: UnsoldScanNoticeProps) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const restoreProduct = useCommand(reactivateProduct);
  const { runWithinLimit, upgradeSheet } = useProductLimit();
  const startAmountLine = useAmountLine(setSheet);
  const message = archivedProduct
    ? t('sell.productArchived', { name: archivedProduct.name })
    : t('sell.unknownBarcode', { code: isolateLeftToRight(code) });
  useAnnouncement(message);

  function getAction() {
    if (!isOwner) return { label: t('sell.sellByAmount'), onPress: startAmountLine };
    if (!archivedProduct)
      return {
        label: t('sell.createProduct'),
        onPress: () => setSheet({ type: 'newProduct', barcode: code }),
      };
    return {
      label: t('sell.reactivate'),
      onPress: () =>
        runWithinLimit(() => restoreProduct({ productId: archivedProduct.id }).then(() => addCode(code))),
    };
  }

  return (
    <>
      <Notice tone="yellow" message={message} action={getAction()} />
      {upgradeSheet}
    </>
  );
}
