import type { ReactNode } from 'react';

import { useServiceQuery } from '@/components/data/useServiceQuery';
import { PendingScreen } from '@/components/screen/PendingScreen';
import type { ScreenHeaderProps } from '@/components/screen/ScreenHeader';
import { getProductDetail, type ProductDetail } from '@/services/catalog/getProductDetail';

interface ProductLoaderProps extends ScreenHeaderProps {
  productId: string;
  /** Renders a whole screen. */
  children: (product: ProductDetail) => ReactNode;
}

export function ProductLoader({ productId, children, ...headerProps }: ProductLoaderProps) {
  const product = useServiceQuery(getProductDetail, { productId });
  if (product.data) return children(product.data);
  return <PendingScreen {...headerProps} query={product} />;
}
