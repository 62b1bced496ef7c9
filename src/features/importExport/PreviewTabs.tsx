import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { hasKeyColumn } from '@/services/import/columns/Layout';
import type { PlannedRow } from '@/services/import/entities/Importer';
import type { SkippedRow } from '@/services/import/SkippedRow';
import { CardList } from '@/ui/CardList';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { StatusMessage } from '@/ui/StatusMessage';

import { ColumnRow } from './ColumnRow';
import { HeaderRowField } from './HeaderRowField';
import { PlannedRowItem } from './PlannedRowItem';
import type { PreviewProps } from './PreviewProps';
import { SkippedRowItem } from './SkippedRowItem';

const TABS = ['rows', 'columns', 'skippedRows'] as const;
type Tab = (typeof TABS)[number];

/** A number is a column index. */
type Item = PlannedRow | SkippedRow | number;

function getItemKey(item: Item): string {
  if (typeof item === 'number') return `column${item}`;
  return `row${'record' in item ? item.record.rowNumber : item.rowNumber}`;
}

/** One list serves all tabs, so that a change of tab keeps the scroll position. children scroll with it. */
export function PreviewTabs({
  request,
  preview,
  onChange,
  children,
}: PreviewProps & { children: ReactNode }) {
  const { t } = useLocalization();
  const [tab, setTab] = useState<Tab>(hasKeyColumn(request.layout) ? 'rows' : 'columns');

  function renderItem(item: Item) {
    if (typeof item === 'number')
      return <ColumnRow request={request} columnIndex={item} onChange={onChange} />;
    return 'record' in item ? <PlannedRowItem row={item} request={request} /> : <SkippedRowItem row={item} />;
  }

  return (
    <CardList<Item>
      rows={tab === 'columns' ? [...request.layout.fields.keys()] : preview[tab]}
      getRowKey={getItemKey}
      renderRow={renderItem}
      header={
        <>
          {children}
          <SegmentedControl
            label={t('importExport.tabs.rows')}
            options={TABS.map((value) => ({ value, label: t(`importExport.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'columns' && <HeaderRowField request={request} onChange={onChange} />}
        </>
      }
      emptyState={
        tab === 'rows' ? (
          <StatusMessage
            icon={FileSearch}
            title={t('importExport.noRows')}
            message={t('importExport.noRowsHint')}
          />
        ) : (
          <StatusMessage icon={CircleCheck} tone="green" title={t('importExport.noSkippedRows')} />
        )
      }
    />
  );
}
