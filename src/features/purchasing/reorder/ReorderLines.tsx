import PackageCheck from 'lucide-react-native/icons/package-check';

import { useCommand } from '@/components/data/useCommand';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import type { ReorderLine, ReorderList } from '@/services/reorder/getReorderList';
import {
  COVERAGE_DAY_COUNTS,
  resetReorderQuantities,
  setReorderCoverage,
} from '@/services/reorder/reorderDraft';
import { CardList } from '@/ui/CardList';
import { Notice } from '@/ui/Notice';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { StatusMessage } from '@/ui/StatusMessage';
import { Text } from '@/ui/Text';

import { ReorderRow } from './ReorderRow';
import { ShareOrderButton } from './ShareOrderButton';

function ReorderSettings({ list }: { list: ReorderList }) {
  const { t } = useLocalization();
  const setCoverage = useCommand(setReorderCoverage);
  const resetQuantities = useCommand(resetReorderQuantities);
  const editCount = list.lines.filter((line) => line.orderQuantity !== line.suggestedQuantity).length;
  return (
    <>
      <Text variant="secondary">{t('purchasing.reorder.coverage')}</Text>
      <SegmentedControl
        label={t('purchasing.reorder.coverage')}
        options={COVERAGE_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('purchasing.reorder.dayCount', { count }),
        }))}
        value={list.coverageDayCount}
        onChange={(coverageDayCount) => setCoverage({ coverageDayCount })}
      />
      {editCount > 0 && (
        <Notice
          tone="blue"
          message={t('purchasing.reorder.edited', { count: editCount })}
          action={{ label: t('purchasing.reorder.reset'), onPress: () => resetQuantities({}) }}
        />
      )}
    </>
  );
}

export function ReorderLines({
  list,
  onSelect,
}: {
  list: ReorderList;
  onSelect: (line: ReorderLine) => void;
}) {
  const { t } = useLocalization();
  return (
    <>
      <CardList
        rows={list.lines}
        getRowKey={(line) => line.id}
        getSectionTitle={(line) => line.supplierName ?? t('customers.supplier.none')}
        header={<ReorderSettings list={list} />}
        emptyState={
          <StatusMessage
            icon={PackageCheck}
            tone="green"
            title={t('purchasing.reorder.emptyTitle')}
            message={t('purchasing.reorder.emptyMessage')}
          />
        }
        renderRow={(line) => <ReorderRow line={line} onPress={() => onSelect(line)} />}
      />
      {list.lines.length > 0 && (
        <ScreenFooter>
          <ShareOrderButton lines={list.lines} />
        </ScreenFooter>
      )}
    </>
  );
}
