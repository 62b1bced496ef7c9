import { sumBy } from 'es-toolkit/math';

import { TINTS } from '@/domain/appearance';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyListItem } from '@/services/parties/listParties';
import { Badge } from '@/ui/Badge';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import type { Tone } from '@/ui/theme';

import { useBalanceStatus } from './useBalanceStatus';

function selectTint(name: string): Tone {
  const nameHash = sumBy([...name], (character) => character.charCodeAt(0));
  return TINTS[nameHash % TINTS.length] ?? 'neutral';
}

export function PartyRow({ party, onPress }: { party: PartyListItem; onPress: () => unknown }) {
  const { t, formatShortDate } = useLocalization();
  const { label, amountText, color, badge } = useBalanceStatus(party);
  const subtitle =
    party.debtStartedAt === null
      ? party.phone && isolateLeftToRight(party.phone)
      : t('customers.owedSince', { date: formatShortDate(party.debtStartedAt) });
  return (
    <ListRow
      leading={<IconTile name={party.name} tone={party.isArchived ? 'neutral' : selectTint(party.name)} />}
      title={party.name}
      subtitle={subtitle}
      value={amountText}
      valueColor={color}
      detail={badge && <Badge {...badge} />}
      label={`${party.name}, ${label}, ${amountText}`}
      onPress={onPress}
    />
  );
}
