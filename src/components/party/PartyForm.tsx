import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type * as v from 'valibot';

import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import { customerInputSchema } from '@/services/customers/createCustomer';
import { findParty } from '@/services/parties/findParty';
import type { Party } from '@/services/parties/getParty';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { useToast } from '@/ui/useToast';

import { PartyNameField } from './PartyNameField';
import { PhoneField } from './PhoneField';
import { useServiceQuery } from '../data/useServiceQuery';
import { FormScreen } from '../form/FormScreen';
import { useForm } from '../form/useForm';
import { PendingScreen } from '../screen/PendingScreen';

interface PartyFormProps {
  partyType: PartyType;
  /** Omitted for a new party. */
  partyId?: string;
  /** The screen closes when it resolves. A supplier has the fields of a customer, except creditLimit. */
  onSave: (fields: v.InferOutput<typeof customerInputSchema>) => Promise<unknown>;
}

function LoadedPartyForm({
  partyType,
  party,
  title,
  onSave,
}: PartyFormProps & { party: Party | null; title: string }) {
  const { t, formatMoney } = useLocalization();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = useForm(customerInputSchema, {
    name: party?.name ?? '',
    phone: party?.phone ?? '',
    note: party?.note ?? '',
    creditLimit: party?.creditLimit ?? null,
    openingBalance: null as number | null,
  });

  function saveParty() {
    return form.submitForm(async (fields) => {
      setIsSubmitted(true);
      await onSave(fields);
      if (!party) showToast(t('customers.added', { name: fields.name }));
      navigation.goBack();
    });
  }

  return (
    <FormScreen title={title} form={form} submitLabel={t('common.save')} onSubmit={saveParty}>
      <PartyNameField
        partyType={partyType}
        partyId={party?.id}
        isSubmitted={isSubmitted}
        {...form.getFieldProps('name')}
      />
      <PhoneField {...form.getFieldProps('phone')} />
      {!party && (
        <NumberField
          kind="money"
          label={t(`customers.${partyType}.openingBalance`)}
          hint={t(`customers.${partyType}.openingBalanceHint`)}
          placeholder={formatMoney(0)}
          {...form.getFieldProps('openingBalance')}
        />
      )}
      {partyType === 'customer' && (
        <NumberField
          kind="money"
          label={t('customers.creditLimit')}
          hint={t('customers.creditLimitHint')}
          placeholder={t('customers.noLimit')}
          {...form.getFieldProps('creditLimit')}
        />
      )}
      <TextField
        label={t('common.note')}
        placeholder={t('common.optional')}
        multiline
        {...form.getFieldProps('note')}
      />
    </FormScreen>
  );
}

/** The screen that creates or edits a customer or a supplier. */
export function PartyForm({ partyType, partyId, onSave }: PartyFormProps) {
  const { t } = useLocalization();
  const party = useServiceQuery(findParty, { partyType, partyId: partyId ?? null });
  const title = t(`customers.${partyType}.${partyId ? 'edit' : 'new'}`);
  if (party.data !== undefined) {
    // The key resets the form when a cached row is replaced by a newer one.
    return (
      <LoadedPartyForm
        key={JSON.stringify(party.data)}
        partyType={partyType}
        party={party.data}
        title={title}
        onSave={onSave}
      />
    );
  }
  return <PendingScreen title={title} headerKind="close" query={party} />;
}
