import Pencil from 'lucide-react-native/icons/pencil';

import { useIsOwner } from '@/components/contexts';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';

import { ProductLoader } from '../ProductLoader';
import { BatchList } from './BatchList';
import { PriceTiles } from './PriceTiles';
import { ProductAttributes } from './ProductAttributes';
import { ProductDetailFooter } from './ProductDetailFooter';
import { ProductHistoryList } from './ProductHistoryList';
import { StockLevelCard } from './StockLevelCard';

export function ProductDetailScreen({ navigation, route }: ScreenProps<'ProductDetail'>) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const { productId } = route.params;
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('ProductForm', { productId })}
    />
  );

  return (
    <ProductLoader productId={productId} title="">
      {(product) => (
        <Screen title={product.name} actions={isOwner && !product.isArchived && editButton}>
          <ProductHistoryList product={product}>
            {product.isArchived ? (
              <Notice tone="yellow" message={t('stock.detail.archived')} />
            ) : (
              <StockLevelCard product={product} />
            )}
            <PriceTiles product={product} />
            {product.batches.length > 0 && <BatchList product={product} />}
            <ProductAttributes product={product} />
          </ProductHistoryList>
          {isOwner && <ProductDetailFooter product={product} />}
        </Screen>
      )}
    </ProductLoader>
  );
}
