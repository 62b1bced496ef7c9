import { useNavigation } from '@react-navigation/native';

import { useIsOwner, useSession } from '@/components/contexts';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ValueRow } from '@/ui/ValueRow';

import { describePack } from '../describePack';

/** The screen header can truncate a longer name. */
const MAXIMUM_HEADER_NAME_LENGTH = 30;

export function ProductAttributes({ product }: { product: ProductDetail }) {
  const localization = useLocalization();
  const { t, formatPercent } = localization;
  const theme = useTheme();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { isVatEnabled } = useSession();
  const { name, categoryName, supplierId, supplierName, sku } = product;

  return (
    <RowGroup>
      {name.length > MAXIMUM_HEADER_NAME_LENGTH && <ListRow title={name} />}
      {categoryName !== null && <ValueRow label={t('stock.fields.category')} value={categoryName} />}
      {isOwner && supplierId !== null && supplierName !== null && (
        <Touchable
          label={`${t('customers.supplier.label')}, ${supplierName}`}
          onPress={() => navigation.navigate('SupplierDetail', { supplierId })}
        >
          <ValueRow label={t('customers.supplier.label')} value={supplierName} valueColor={theme.primary} />
        </Touchable>
      )}
      {product.barcodes.map((barcode, index) => (
        <ValueRow
          key={index}
          label={describePack(localization, barcode, product) ?? t('stock.fields.barcode')}
          value={isolateLeftToRight(barcode.code)}
        />
      ))}
      {sku !== '' && <ValueRow label={t('stock.fields.sku')} value={isolateLeftToRight(sku)} />}
      {isVatEnabled && (
        <ValueRow label={t('common.vatRate')} value={formatPercent(product.vatRateBasisPoints)} />
      )}
    </RowGroup>
  );
}
