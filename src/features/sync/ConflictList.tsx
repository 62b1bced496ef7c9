import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { Routes, ScreenProps } from '@/components/navigation/Routes';
import { useLocalization } from '@/i18n/useLocalization';
import { clearConflicts, listConflicts, type Conflict } from '@/services/sync/conflicts';
import { Button } from '@/ui/Button';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';

function getSubjectRoute({ type, subjectId }: Conflict): Routes['Tabs'] {
  switch (type) {
    case 'saleRefundedTwice':
      return {
        screen: 'SellTab',
        params: { screen: 'SaleDetail', params: { saleId: subjectId }, initial: false },
      };
    case 'duplicateBarcode':
      return {
        screen: 'StockTab',
        params: { screen: 'ProductDetail', params: { productId: subjectId }, initial: false },
      };
    case 'duplicateCategory':
      return { screen: 'StockTab', params: { screen: 'Categories', initial: false } };
    default:
      return {
        screen: 'CustomersTab',
        params: { screen: 'CustomerDetail', params: { customerId: subjectId }, initial: false },
      };
  }
}

/** Requires the owner role. Renders nothing without conflicts. */
export function ConflictList() {
  const { t } = useLocalization();
  const navigation = useNavigation<ScreenProps<'Sync'>['navigation']>();
  const { data: conflicts = [] } = useServiceQuery(listConflicts);
  const markAsChecked = useCommand(clearConflicts);
  if (conflicts.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sync.conflictsTitle')} />
      <RowGroup>
        {conflicts.map((conflict) => (
          <NavigationRow
            key={`${conflict.type}:${conflict.subjectId}`}
            icon={TriangleAlert}
            tone="yellow"
            title={conflict.subjectName}
            subtitle={t(`sync.conflicts.${conflict.type}`)}
            onPress={() => navigation.popTo('Tabs', getSubjectRoute(conflict))}
          />
        ))}
      </RowGroup>
      <Button variant="text" label={t('sync.clearConflicts')} onPress={() => markAsChecked()} />
    </>
  );
}
