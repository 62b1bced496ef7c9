import Trash from 'lucide-react-native/icons/trash';

import { useCommand } from '@/components/data/useCommand';
import { FormScreen } from '@/components/form/FormScreen';
import { useForm } from '@/components/form/useForm';
import type { ScreenProps } from '@/components/navigation/Routes';
import { scaleLabelLayoutSchema, type ScaleLabelLayout } from '@/domain/scaleLabel';
import { useLocalization } from '@/i18n/useLocalization';
import { replaceScaleLabelLayouts } from '@/services/business/scaleLabelLayouts';
import { SelectField } from '@/ui/fields/SelectField';
import { TextField } from '@/ui/fields/TextField';
import { IconButton } from '@/ui/IconButton';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { ScaleLabelDiagram } from './ScaleLabelDiagram';

const DEFAULT_LAYOUT: ScaleLabelLayout = {
  prefix: '28',
  itemDigitCount: 5,
  valueKind: 'weight',
  valueDigitCount: 5,
  valueExponent: 3,
};
const FIELD_SCHEMAS = scaleLabelLayoutSchema.entries;

function toOptions<Value extends number>(values: readonly Value[]) {
  return values.map((value) => ({ value, label: String(value) }));
}

export function ScaleLabelFormScreen({ navigation, route }: ScreenProps<'ScaleLabelForm'>) {
  const { t, currencyExponent } = useLocalization();
  const { layouts, layoutIndex } = route.params;
  const saveLayouts = useCommand(replaceScaleLabelLayouts);
  const form = useForm(scaleLabelLayoutSchema, layouts[layoutIndex] ?? DEFAULT_LAYOUT);
  const layout = form.values;

  async function replaceLayout(replacements: ScaleLabelLayout[]) {
    await saveLayouts([...layouts.slice(0, layoutIndex), ...replacements, ...layouts.slice(layoutIndex + 1)]);
    navigation.goBack();
  }

  function selectValueKind(valueKind: ScaleLabelLayout['valueKind']) {
    const priceExponent = FIELD_SCHEMAS.valueExponent.options.find(
      (exponent) => exponent === currencyExponent,
    );
    form.updateValues((draft) => {
      draft.valueKind = valueKind;
      draft.valueExponent =
        (valueKind === 'price' ? priceExponent : undefined) ?? DEFAULT_LAYOUT.valueExponent;
    });
  }

  return (
    <FormScreen
      title={t('sell.scale.layout')}
      form={form}
      actions={
        layoutIndex < layouts.length && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={() => form.runSubmission(() => replaceLayout([]))}
          />
        )
      }
      submitLabel={t('common.save')}
      onSubmit={() => form.submitForm((validLayout) => replaceLayout([validLayout]))}
    >
      <ScaleLabelDiagram
        label={{
          layout,
          itemCode: '123'.padStart(layout.itemDigitCount, '0'),
          valueDigits: '347'.padStart(layout.valueDigitCount, '0'),
        }}
      />
      <SegmentedControl
        label={t('sell.sellBy')}
        options={FIELD_SCHEMAS.valueKind.options.map((value) => ({
          value,
          label: t(`sell.scale.valueKinds.${value}`),
        }))}
        value={layout.valueKind}
        onChange={selectValueKind}
      />
      <TextField
        label={t('sell.scale.prefix')}
        hint={t('sell.scale.prefixHint')}
        inputMode="numeric"
        {...form.getFieldProps('prefix')}
      />
      <SelectField
        label={t('sell.scale.itemDigitCount')}
        options={toOptions(FIELD_SCHEMAS.itemDigitCount.options)}
        {...form.getFieldProps('itemDigitCount')}
      />
      <SelectField
        label={t('sell.scale.valueDigitCount')}
        options={toOptions(FIELD_SCHEMAS.valueDigitCount.options)}
        {...form.getFieldProps('valueDigitCount')}
      />
      <SelectField
        label={t('sell.scale.valueExponent')}
        options={toOptions(FIELD_SCHEMAS.valueExponent.options)}
        {...form.getFieldProps('valueExponent')}
      />
    </FormScreen>
  );
}
