import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { clearStockCountDraft } from '@/services/stockCounts/stockCountDraft';
import { getStockCountProgress } from '@/services/stockCounts/stockCountProgress';

import { DiscardDraftButton } from '../DiscardDraftButton';
import { StockCountEditor } from './StockCountEditor';
import { StockCountSetup } from './StockCountSetup';

export function StockCountScreen() {
  const { t } = useLocalization();
  const progressQuery = useServiceQuery(getStockCountProgress);
  const clearDraft = useCommand(clearStockCountDraft);
  const categoryName = progressQuery.data?.categoryName;
  return (
    <Screen
      title={
        categoryName ? t('purchasing.count.categoryTitle', { categoryName }) : t('purchasing.count.title')
      }
      actions={
        progressQuery.data && (
          <DiscardDraftButton title={t('purchasing.count.discardTitle')} onDiscard={clearDraft} />
        )
      }
    >
      <QueryView query={progressQuery}>
        {(progress) => (progress ? <StockCountEditor progress={progress} /> : <StockCountSetup />)}
      </QueryView>
    </Screen>
  );
}
