import { useLocalization } from '@/i18n/useLocalization';
import { hasKeyColumn } from '@/services/import/columns/Layout';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { FormatQuestionCard } from './FormatQuestionCard';
import { ImportCounts } from './ImportCounts';
import type { PreviewProps } from './PreviewProps';
import { ProductLimitNotice } from './ProductLimitNotice';

/** What the user must know or decide before importing. */
export function PreviewOptions({ request, preview, onChange }: PreviewProps) {
  const { t } = useLocalization();
  const { layout, answers, updatesQuantities = false } = request;
  const hasMatches = preview.updatedCount > 0;

  if (!hasKeyColumn(layout)) return <Notice tone="yellow" message={t('errors.importKeyColumnMissing')} />;
  return (
    <>
      {preview.questions.map((question) => (
        <FormatQuestionCard
          key={question.setting}
          question={question}
          selectedAnswer={answers?.[question.setting]}
          onAnswer={(answer) => onChange({ answers: { ...answers, [question.setting]: answer } })}
        />
      ))}
      <ImportCounts summary={preview} />
      <ProductLimitNotice skippedRows={preview.skippedRows} />
      {hasMatches && layout.fields.includes('quantity') && (
        <RowGroup>
          <SwitchRow
            title={t('importExport.updateQuantities')}
            subtitle={t(
              updatesQuantities ? 'importExport.updateQuantitiesOn' : 'importExport.updateQuantitiesOff',
            )}
            value={updatesQuantities}
            onChange={(value) => onChange({ updatesQuantities: value })}
          />
        </RowGroup>
      )}
      {hasMatches && layout.fields.includes('openingBalance') && (
        <Notice tone="blue" message={t('importExport.balancesKept')} />
      )}
    </>
  );
}
