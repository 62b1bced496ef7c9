import { useNavigation } from '@react-navigation/native';

import { useIsOwner, useServiceContext } from '@/components/contexts';
import { ScanSheet } from '@/components/scanner/ScanSheet';
import { useLocalization } from '@/i18n/useLocalization';
import { resolveSaleCode } from '@/services/cart/resolveSaleCode';
import { useToast } from '@/ui/useToast';

/** Opens the scanned product, also an archived one, or the form of a new product with that barcode. */
export function FindProductSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const context = useServiceContext();
  const isOwner = useIsOwner();
  const showToast = useToast();

  async function openProduct(code: string) {
    const match = await resolveSaleCode(context, { code });
    if (match) navigation.navigate('ProductDetail', { productId: match.product.id });
    else if (isOwner) navigation.navigate('ProductForm', { barcode: code });
    else showToast(t('stock.unknownBarcode'));
  }

  return <ScanSheet onScan={openProduct} onClose={onClose} />;
}
