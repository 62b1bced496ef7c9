import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { PAGE_SIZE } from '@/services/paging';
import type { ReportLink, ReportTable } from '@/services/reports/Report';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/RowGroup';

import { TableHeading } from './TableHeading';
import { TableRow } from './TableRow';
import { TableTitle } from './TableTitle';
import { useReportTable } from './useReportTable';

/** Enough for the whole chart of accounts. */
const INITIAL_ROW_COUNT = 20;

/** A table that others follow. It grows on request, so that they need little scrolling. */
export function TableCard({
  table,
  onOpenLink,
}: {
  table: ReportTable;
  onOpenLink: (link: ReportLink) => void;
}) {
  const { t } = useLocalization();
  const model = useReportTable(table);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <TableTitle model={model} />
      <RowGroup>
        {model.isGrid && <TableHeading model={model} />}
        {model.rows.slice(0, rowLimit).map((rowModel) => (
          <TableRow
            key={rowModel.id}
            model={model}
            row={rowModel.original}
            rowModel={rowModel}
            onOpenLink={onOpenLink}
          />
        ))}
        {model.rows.length > rowLimit && (
          <Button
            variant="text"
            label={t('reports.showMore')}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
        {table.totalRow && (
          <TableRow model={model} row={{ ...table.totalRow, isTotal: true }} onOpenLink={onOpenLink} />
        )}
      </RowGroup>
    </>
  );
}
