import { TINTS } from '@/domain/appearance';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyListItem } from '@/services/parties/listParties';
import { Badge } from '@/ui/Badge';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import type { Tone } from '@/ui/theme';

import { useBalanceStatus } from './useBalanceStatus';

/** Derives a stable tint from the random end of a UUID. */
function selectTint(partyId: string): Tone {
  return TINTS[Number.parseInt(partyId.slice(-4), 16) % TINTS.length] ?? 'neutral';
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
      leading={<IconTile name={party.name} tone={party.isArchived ? 'neutral' : selectTint(party.id)} />}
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
