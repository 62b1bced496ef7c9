import { useCommand } from '@/components/data/useCommand';
import { QuickProductSheet } from '@/components/product/QuickProductSheet';
import { useProductLimit } from '@/components/product/useProductLimit';
import { useLocalization } from '@/i18n/useLocalization';
import { reactivateProduct } from '@/services/catalog/archiveProduct';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

export type CatalogPrompt =
  | { type: 'create'; barcode?: string; initialName?: string }
  | { type: 'reactivate'; product: ProductSummary };

interface CatalogPromptSheetProps {
  prompt: CatalogPrompt;
  onSelect: (product: ProductSummary) => unknown;
  onClose: () => void;
}

/** Adds a missing or archived product to the active catalog, then selects it. */
export function CatalogPromptSheet({ prompt, onSelect, onClose }: CatalogPromptSheetProps) {
  const { t } = useLocalization();
  const restoreProduct = useCommand(reactivateProduct);
  const { runWithinLimit, upgradeSheet } = useProductLimit();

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
    <Sheet
      title={prompt.product.name}
      onClose={onClose}
      footer={
        <Button
          label={t('purchasing.reactivate')}
          onPress={() => runWithinLimit(() => confirmReactivation(prompt.product.id))}
        />
      }
    >
      <Text>{t('purchasing.reactivateMessage')}</Text>
      {upgradeSheet}
    </Sheet>
  );
}
