import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/components/navigation/Routes';
import type { ReportLink } from '@/services/reports/Report';
import { createDayRange, type ReportPeriod } from '@/services/reports/reportPeriod';

/** Returns a function that opens the screen of a row's link. An account's ledger opens for period. */
export function useOpenReportLink(period: ReportPeriod): (link: ReportLink) => void {
  const navigation = useNavigation<ScreenProps<'Report'>['navigation']>();

  function openDocument({ documentId, documentType }: Extract<ReportLink, { type: 'document' }>) {
    switch (documentType) {
      case 'sale':
      case 'refund':
      case 'void':
        return navigation.navigate('SaleDetail', { saleId: documentId });
      case 'delivery':
      case 'supplierReturn':
        return navigation.navigate('DeliveryDetail', { documentId });
      default:
        return navigation.push('LedgerDocument', { documentId });
    }
  }

  return (link) => {
    switch (link.type) {
      case 'account':
        return navigation.push('Report', { reportId: 'ledger', period, account: link.account });
      case 'day':
        return navigation.push('Report', { reportId: 'endOfDay', period: createDayRange(link.date) });
      case 'product':
        return navigation.navigate('ProductDetail', { productId: link.productId });
      case 'document':
        return openDocument(link);
    }
  };
}
