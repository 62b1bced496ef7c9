import Calendar from 'lucide-react-native/icons/calendar';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { useCurrentDate } from '@/components/contexts';
import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import type { CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import { listSales, type SaleListRow, type SalesFilter } from '@/services/sales/listSales';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { NoResults } from '@/ui/NoResults';
import { DateSheet } from '@/ui/sheets/DateSheet';
import { StatusMessage } from '@/ui/StatusMessage';

import { SaleRow } from './SaleRow';
import { SalesHistoryToolbar } from './SalesHistoryToolbar';

export function SalesHistoryScreen({ navigation }: ScreenProps<'SalesHistory'>) {
  const { t, formatMoney, formatRelativeDate } = useLocalization();
  const currentDate = useCurrentDate();
  const [filter, setFilter] = useState<SalesFilter>({});
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const salesQuery = usePagedQuery(listSales, filter);
  const isFiltered = Boolean(filter.query || filter.businessDate) || salesQuery.isPlaceholderData;

  function selectDate(businessDate: CalendarDate) {
    setFilter({ businessDate });
    setIsDateSheetOpen(false);
  }

  function formatDayTitle({ businessDate, dayTotal }: SaleListRow): string {
    const dateText = formatRelativeDate(businessDate);
    return dayTotal === null ? dateText : `${dateText} · ${formatMoney(dayTotal)}`;
  }

  if (!isFiltered && salesQuery.data?.length === 0) {
    return (
      <Screen title={t('sales.history')}>
        <EmptyState icon={ReceiptText} title={t('sales.empty.title')} message={t('sales.empty.message')}>
          <Button label={t('sales.empty.action')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('sales.history')}
      actions={
        <IconButton icon={Calendar} label={t('sales.chooseDay')} onPress={() => setIsDateSheetOpen(true)} />
      }
    >
      <SalesHistoryToolbar filter={filter} onChange={setFilter} />
      <PagedList
        query={salesQuery}
        getRowKey={(sale) => sale.id}
        getSectionTitle={formatDayTitle}
        renderRow={(sale) => (
          <SaleRow sale={sale} onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })} />
        )}
        emptyState={
          filter.query ? <NoResults /> : <StatusMessage icon={Calendar} title={t('sales.emptyDay')} />
        }
      />
      {isDateSheetOpen && (
        <DateSheet
          title={t('sales.chooseDay')}
          value={filter.businessDate ?? null}
          currentDate={currentDate}
          maximumDate={currentDate}
          onSelect={selectDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
