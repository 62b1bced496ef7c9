import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useDependencies } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { ProductIcon } from '@/components/product/ProductIcon';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { postStockCountDraft } from '@/services/stockCounts/postStockCountDraft';
import { reviewStockCount, type StockCountReview } from '@/services/stockCounts/reviewStockCount';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { ListRow } from '@/ui/ListRow';
import { StatusMessage } from '@/ui/StatusMessage';
import { useToast } from '@/ui/useToast';

import { CountQuantitySheet } from './CountQuantitySheet';
import { DifferenceBadge } from './DifferenceBadge';
import { StockCountSummary } from './StockCountSummary';
import { useCountSelection } from './useCountSelection';

/** This screen and StockCount. */
const COUNT_SCREEN_DEPTH = 2;

function DifferenceRow({
  product,
  onPress,
}: {
  product: StockCountReview['differences'][number];
  onPress: () => unknown;
}) {
  const { t, formatQuantity, formatSignedMoney } = useLocalization();
  return (
    <ListRow
      leading={<ProductIcon product={product} />}
      title={product.name}
      subtitle={t('purchasing.count.comparison', {
        counted: formatQuantity(product.countedQuantity, product.unit),
        expected: formatQuantity(product.expectedQuantity, product.unit),
      })}
      value={formatSignedMoney(product.valueDifference)}
      detail={<DifferenceBadge product={product} />}
      onPress={onPress}
    />
  );
}

export function StockCountReviewScreen({ navigation }: ScreenProps<'StockCountReview'>) {
  const { t } = useLocalization();
  const { haptics } = useDependencies();
  const showToast = useToast();
  const reviewQuery = useServiceQuery(reviewStockCount);
  const postDraft = useCommand(postStockCountDraft);
  const { selection, selectProduct, clearSelection } = useCountSelection();

  async function postCount() {
    await postDraft();
    haptics.playFeedback('success');
    showToast(t('purchasing.count.recorded'));
    navigation.pop(COUNT_SCREEN_DEPTH);
  }

  return (
    <Screen title={t('purchasing.count.review')}>
      <QueryView query={reviewQuery}>
        {(review) =>
          review && (
            <>
              <CardList
                rows={review.differences}
                getRowKey={(product) => product.id}
                getSectionTitle={() => t('purchasing.count.differences')}
                header={<StockCountSummary review={review} />}
                emptyState={
                  <StatusMessage icon={CircleCheck} tone="green" title={t('purchasing.count.allMatch')} />
                }
                renderRow={(product) => (
                  <DifferenceRow product={product} onPress={() => selectProduct(product)} />
                )}
              />
              <ScreenFooter>
                <Button
                  label={t('purchasing.count.confirm')}
                  disabled={
                    reviewQuery.isFetching || review.differences.length + review.matchingProductCount === 0
                  }
                  onPress={postCount}
                />
              </ScreenFooter>
            </>
          )
        }
      </QueryView>
      {selection && <CountQuantitySheet {...selection} onClose={clearSelection} />}
    </Screen>
  );
}
