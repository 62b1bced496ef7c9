import { memo } from 'react';

import { ProductIcon } from '@/components/product/ProductIcon';
import { sumProductQuantity } from '@/domain/cart/priceCart';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';

import { Tile } from './Tile';
import { useCartState } from '../cart/CartProvider';

interface ProductTileProps {
  product: ProductSummary;
  onSelect: (product: ProductSummary) => void;
}

export const ProductTile = memo(function ProductTile({ product, onSelect }: ProductTileProps) {
  const { t, formatQuantity, formatUnitPrice } = useLocalization();
  const cartQuantity = useCartState(({ cart }) => sumProductQuantity(cart, product.id));
  return (
    <Tile
      icon={<ProductIcon product={product} />}
      title={product.name}
      priceText={product.isOpenPrice ? t('sell.typePrice') : formatUnitPrice(product.salePrice, product.unit)}
      quantityText={cartQuantity > 0 ? formatQuantity(cartQuantity, 'piece') : undefined}
      onPress={() => onSelect(product)}
    />
  );
});
