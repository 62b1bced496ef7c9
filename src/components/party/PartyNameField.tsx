import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import { listPartiesByName } from '@/services/parties/listPartiesByName';
import { TextField } from '@/ui/fields/TextField';

import { useServiceQuery } from '../data/useServiceQuery';

interface PartyNameFieldProps {
  partyType: PartyType;
  /** The party being edited, which is not its own duplicate. */
  partyId?: string;
  /** Hides the hint, which would match the new party while the form closes. */
  isSubmitted: boolean;
  value: string;
  error?: string;
  onChange: (name: string) => void;
}

/** Points out a name that is in use. It is accepted, since two people can share one. */
export function PartyNameField({ partyType, partyId, isSubmitted, ...fieldProps }: PartyNameFieldProps) {
  const { t } = useLocalization();
  const matches = useServiceQuery(listPartiesByName, { partyType, name: fieldProps.value });
  const duplicate = isSubmitted ? undefined : matches.data?.find((party) => party.id !== partyId);
  return (
    <TextField
      label={t('common.name')}
      hint={duplicate && t(duplicate.isArchived ? 'customers.nameInArchive' : 'customers.nameInUse')}
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus={fieldProps.value === ''}
      {...fieldProps}
    />
  );
}
