import type { ReactNode } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import type { ScreenHeaderProps } from '@/components/screen/ScreenHeader';
import { getProductDetail, type ProductDetail } from '@/services/catalog/getProductDetail';

interface ProductLoaderProps extends ScreenHeaderProps {
  productId: string;
  /** Renders a whole screen. */
  children: (product: ProductDetail) => ReactNode;
}

/** Shows the loading and error states under a header, so that both have a way back. */
export function ProductLoader({ productId, children, ...headerProps }: ProductLoaderProps) {
  const product = useServiceQuery(getProductDetail, { productId });
  if (product.data) return children(product.data);
  return (
    <Screen {...headerProps}>
      <QueryView query={product}>{() => null}</QueryView>
    </Screen>
  );
}
