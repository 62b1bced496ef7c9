import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';

import { useBusiness } from '@/components/contexts';
import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { listScopedProducts } from '@/services/pricing/pricePreview';
import { SectionTitle } from '@/ui/SectionTitle';
import { StatusMessage } from '@/ui/StatusMessage';

import { PriceChangeFooter } from './PriceChangeFooter';
import { PricePreviewRow } from './PricePreviewRow';
import { PriceRuleFields } from './PriceRuleFields';
import { buildPriceRule, type PriceRuleForm } from './priceRuleForm';
import { PriceScopeField, type LabeledScope } from './PriceScopeField';

export function PriceChangeScreen() {
  const { t } = useLocalization();
  const { cashRoundingStep } = useBusiness();
  const [labeledScope, setLabeledScope] = useState<LabeledScope>({
    scope: {},
    label: t('purchasing.prices.allProducts'),
  });
  const [form, setForm] = useState<PriceRuleForm>({
    method: 'raisePercent',
    value: null,
    roundingStep: cashRoundingStep,
  });
  const { scope } = labeledScope;
  const rule = buildPriceRule(form);
  const products = usePagedQuery(listScopedProducts, { scope });

  return (
    <Screen title={t('purchasing.prices.title')}>
      <PagedList
        query={products}
        getRowKey={(product) => product.id}
        header={
          <>
            <PriceScopeField value={labeledScope} onChange={setLabeledScope} />
            <PriceRuleFields form={form} onChange={setForm} />
            <SectionTitle title={t(rule ? 'purchasing.prices.preview' : 'purchasing.prices.currentPrices')} />
          </>
        }
        emptyState={
          <StatusMessage
            icon={Tags}
            title={t('purchasing.prices.emptyTitle')}
            message={t('purchasing.prices.emptyMessage')}
          />
        }
        renderRow={(product) => <PricePreviewRow product={product} rule={rule} />}
      />
      <ScreenFooter>
        <PriceChangeFooter scope={scope} rule={rule} onApplied={() => setForm({ ...form, value: null })} />
      </ScreenFooter>
    </Screen>
  );
}
