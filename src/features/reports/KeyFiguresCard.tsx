import { FigureTiles } from '@/components/FigureTiles';
import { useLocalization } from '@/i18n/useLocalization';
import { formatReportValue } from '@/services/reports/formatReportValue';
import type { Report } from '@/services/reports/Report';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { useTheme } from '@/ui/theme';

import { getFigureColor } from './getFigureColor';
import { HeadlineFigure } from './HeadlineFigure';

export function KeyFiguresCard({ keyFigures: { columns, row } }: Pick<Report, 'keyFigures'>) {
  const theme = useTheme();
  const localization = useLocalization();
  const [headline, ...otherFigures] = columns.map((column) => ({
    label: localization.t(`reports.columns.${column}`),
    value: formatReportValue(row, column, localization) || '—',
    color: getFigureColor(row, column, theme),
  }));
  return (
    <Card style={layoutStyles.stack}>
      {headline && <HeadlineFigure {...headline} />}
      {otherFigures.length > 0 && <FigureTiles figures={otherFigures} isInsideCard />}
    </Card>
  );
}
