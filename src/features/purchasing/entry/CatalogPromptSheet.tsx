import { useCommand } from '@/components/data/useCommand';
import { QuickProductSheet } from '@/components/product/QuickProductSheet';
import { extractTypedBarcode } from '@/domain/barcode';
import { useLocalization } from '@/i18n/useLocalization';
import { reactivateProduct } from '@/services/catalog/archiveProduct';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';

export type CatalogPrompt =
  | { type: 'create'; barcode?: string; initialName?: string }
  | { type: 'reactivate'; product: ProductSummary };

/** A typed barcode becomes the new product's barcode, and any other query its name. */
export function buildCreationPrompt(query: string): CatalogPrompt {
  const barcode = extractTypedBarcode(query);
  return barcode === null ? { type: 'create', initialName: query.trim() } : { type: 'create', barcode };
}

interface CatalogPromptSheetProps {
  prompt: CatalogPrompt;
  onSelect: (product: ProductSummary) => unknown;
  onClose: () => void;
}

/** Adds a missing or archived product to the active catalog, then selects it. */
export function CatalogPromptSheet({ prompt, onSelect, onClose }: CatalogPromptSheetProps) {
  const { t } = useLocalization();
  const restoreProduct = useCommand(reactivateProduct);

  async function confirmReactivation(productId: string) {
    const product = await restoreProduct({ productId });
    onClose();
    await onSelect(product);
  }

  if (prompt.type === 'create') {
    const { barcode, initialName } = prompt;
    return (
      <QuickProductSheet barcode={barcode} initialName={initialName} onCreate={onSelect} onClose={onClose} />
    );
  }
  return (
    <ConfirmSheet
      title={prompt.product.name}
      message={t('purchasing.reactivateMessage')}
      confirmLabel={t('purchasing.reactivate')}
      onConfirm={() => confirmReactivation(prompt.product.id)}
      onClose={onClose}
    />
  );
}
