import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';

import { useLocalization } from '@/i18n/useLocalization';
import { formatReceiptTitle } from '@/services/receipts/saleRows';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';

/** Rows that open the customer, the original sale, and each refund or void. */
export function SaleLinks({ sale }: { sale: SaleDetail }) {
  const localization = useLocalization();
  const { t, formatMoney, formatRelativeDateTime } = localization;
  const navigation = useNavigation();
  const { customerId, customerName, originalSaleId, reversals } = sale;
  const openDocument = (saleId: string) => navigation.dispatch(StackActions.push('SaleDetail', { saleId }));
  if (customerId === null && originalSaleId === null && reversals.length === 0) return null;

  return (
    <RowGroup>
      {customerId !== null && customerName !== null && (
        <NavigationRow
          icon={UserRound}
          tone="purple"
          title={customerName}
          subtitle={t('sales.customer')}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      )}
      {originalSaleId !== null && (
        <NavigationRow
          icon={ReceiptText}
          tone="blue"
          title={t('sales.originalSale')}
          subtitle={formatReceiptTitle(sale.receiptNumber, localization)}
          onPress={() => openDocument(originalSaleId)}
        />
      )}
      {reversals.map(({ id, type, occurredAt, paidTotal }) => (
        <NavigationRow
          key={id}
          icon={type === 'void' ? Ban : Undo2}
          tone="red"
          title={t(`common.documentTypes.${type}`)}
          subtitle={formatRelativeDateTime(occurredAt)}
          detail={formatMoney(paidTotal)}
          onPress={() => openDocument(id)}
        />
      ))}
    </RowGroup>
  );
}
