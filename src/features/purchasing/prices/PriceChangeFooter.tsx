import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { TaskProgress } from '@/components/TaskProgress';
import { useLongTask } from '@/components/useLongTask';
import type { PriceRule } from '@/domain/priceChange';
import { useLocalization } from '@/i18n/useLocalization';
import { changePrices } from '@/services/pricing/changePrices';
import { findLastPriceChange } from '@/services/pricing/lastPriceChange';
import type { PriceScope } from '@/services/pricing/priceChangeInputSchema';
import { countPriceEdits } from '@/services/pricing/pricePreview';
import { undoPriceChange } from '@/services/pricing/undoPriceChange';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useToast } from '@/ui/useToast';

interface PriceChangeFooterProps {
  scope: PriceScope;
  rule: PriceRule | null;
  onApplied: () => void;
}

/** Applies rule, or while there is none offers to undo the last change. */
export function PriceChangeFooter({ scope, rule, onApplied }: PriceChangeFooterProps) {
  const { t, formatError, formatRelativeDateTime } = useLocalization();
  const showToast = useToast();
  const task = useLongTask();
  const editCountQuery = useServiceQuery(countPriceEdits, { scope, rule });
  const { data: lastChange } = useServiceQuery(findLastPriceChange);
  const applyChange = useCommand(changePrices);
  const undoChange = useCommand(undoPriceChange);
  const editCount = editCountQuery.data ?? 0;

  async function applyRule(appliedRule: PriceRule) {
    const count = await task.runTask((options) => applyChange({ scope, rule: appliedRule }, options));
    if (count === null) return;
    onApplied();
    showToast(t('purchasing.prices.changed', { count }));
  }

  async function undoLastChange() {
    const count = await task.runTask(undoChange);
    if (count !== null) showToast(t('purchasing.prices.restored', { count }));
  }

  if (task.isRunning) return <TaskProgress label={t('purchasing.prices.saving')} task={task} />;
  return (
    <>
      {editCountQuery.error && (
        <Notice
          tone="red"
          message={formatError(editCountQuery.error)}
          action={{ label: t('common.retry'), onPress: editCountQuery.refetch }}
        />
      )}
      {rule === null && lastChange && (
        <Notice
          tone="green"
          message={`${t('purchasing.prices.changed', { count: lastChange.productCount })}\n${formatRelativeDateTime(lastChange.changedAt)}`}
          action={{ label: t('common.undo'), onPress: undoLastChange }}
        />
      )}
      <Button
        label={
          editCount > 0
            ? t('purchasing.prices.apply', { count: editCount })
            : t('purchasing.prices.applyNone')
        }
        disabled={editCount === 0}
        onPress={() => rule && applyRule(rule)}
      />
    </>
  );
}
