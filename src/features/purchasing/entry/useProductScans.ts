import { useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import type { CameraCaptionProps } from '@/components/scanner/CameraCaption';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import { useLocalization } from '@/i18n/useLocalization';
import { resolveSaleCode } from '@/services/cart/resolveSaleCode';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { useIsAnySheetOpen } from '@/ui/sheets/openSheetCount';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { CatalogPrompt } from './CatalogPromptSheet';

export interface ProductScanOptions {
  canCreateProduct: boolean;
  /** Adds a scanned unit, pack or scale label, and resolves to the product's new quantity. */
  onAddQuantity: (input: { productId: string; quantity: Quantity }) => Promise<Quantity>;
  /** Asks for the quantity of a product that was searched, created, or is sold by weight or volume. */
  onSelectProduct: (product: ProductSummary) => unknown;
}

/** Resolves each scanned code to a quantity, a request for a quantity, or a catalog prompt. */
export function useProductScans(
  { canCreateProduct, onAddQuantity, onSelectProduct }: ProductScanOptions,
  onPrompt: (prompt: CatalogPrompt) => void,
) {
  const { t, formatQuantity } = useLocalization();
  const context = useServiceContext();
  const { haptics } = useDependencies();
  const isSheetOpen = useIsAnySheetOpen();
  const [caption, setCaption] = useState<CameraCaptionProps | null>(null);
  // The sheet may change the quantity that caption states.
  if (isSheetOpen && caption) setCaption(null);
  useAnnouncement(caption?.message ?? null);

  function handleUnknownCode(barcode: string) {
    haptics.playFeedback('error');
    if (canCreateProduct) onPrompt({ type: 'create', barcode });
    else setCaption({ kind: 'warning', message: t('purchasing.unknownBarcode') });
  }

  async function handleScan(code: string) {
    setCaption(null);
    const match = await resolveSaleCode(context, { code });
    if (!match) return handleUnknownCode(code);
    const { product, line } = match;
    if (product.isArchived) return onPrompt({ type: 'reactivate', product });
    if (product.unit !== 'piece' && !line) return onSelectProduct(product);

    const scannedQuantity = line ? line.quantity * line.packSize : ONE_UNIT;
    const quantity = await onAddQuantity({ productId: product.id, quantity: scannedQuantity });
    setCaption({ kind: 'success', message: `${formatQuantity(quantity, product.unit)} × ${product.name}` });
  }

  return { caption, handleScan };
}
