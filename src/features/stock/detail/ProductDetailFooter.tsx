import { useNavigation } from '@react-navigation/native';

import { useCommand } from '@/components/data/useCommand';
import { useProductLimit } from '@/components/product/useProductLimit';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { reactivateProduct } from '@/services/catalog/archiveProduct';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';

export function ProductDetailFooter({ product }: { product: ProductSummary }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const restoreProduct = useCommand(reactivateProduct);
  const { runWithinLimit, upgradeSheet } = useProductLimit();
  const productId = product.id;

  if (product.isArchived) {
    return (
      <ScreenFooter>
        <Button
          label={t('stock.detail.reactivate')}
          onPress={() => runWithinLimit(() => restoreProduct({ productId }))}
        />
        {upgradeSheet}
      </ScreenFooter>
    );
  }
  if (!product.tracksStock) return null;
  return (
    <ScreenFooter>
      <Button
        label={t('stock.adjust.title')}
        onPress={() => navigation.navigate('StockAdjust', { productId })}
      />
    </ScreenFooter>
  );
}
