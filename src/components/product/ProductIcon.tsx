import type { ProductSummary } from '@/services/catalog/productSummary';
import { CATALOG_ICONS } from '@/ui/catalogIcons';
import { IconTile } from '@/ui/IconTile';

interface ProductIconProps {
  product: Pick<ProductSummary, 'name' | 'icon' | 'tint'>;
  size?: number;
}

export function ProductIcon({ product: { name, icon, tint }, size }: ProductIconProps) {
  return (
    <IconTile
      name={name}
      icon={icon ? CATALOG_ICONS[icon] : undefined}
      tone={tint ?? 'neutral'}
      size={size}
    />
  );
}
