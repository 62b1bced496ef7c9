import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { compact, uniq } from 'es-toolkit/array';

import { TINTS } from '@/domain/appearance';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyListItem } from '@/services/parties/listParties';
import { Badge } from '@/ui/Badge';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import type { Tone } from '@/ui/theme';

import { useCurrentDate } from '../contexts';
import { useBalanceStatus } from './useBalanceStatus';

/** Names with the same initial share a tint. */
function selectTint(name: string): Tone {
  return TINTS[name.charCodeAt(0) % TINTS.length] ?? 'neutral';
}

export function PartyRow({ party, onPress }: { party: PartyListItem; onPress: () => unknown }) {
  const { t } = useLocalization();
  const currentDate = useCurrentDate();
  const { label, amountText, color, badge } = useBalanceStatus(party);

  function formatSubtitle(): string {
    if (party.debtStartedAt === null) return party.phone && isolateLeftToRight(party.phone);
    const dayCount = differenceInCalendarDays(parseISO(currentDate), party.debtStartedAt);
    return dayCount > 0 ? t('customers.debtAge.days', { count: dayCount }) : t('customers.debtAge.today');
  }

  return (
    <ListRow
      leading={<IconTile name={party.name} tone={party.isArchived ? 'neutral' : selectTint(party.name)} />}
      title={party.name}
      subtitle={formatSubtitle()}
      value={amountText}
      valueColor={color}
      detail={badge && <Badge {...badge} />}
      label={uniq(compact([party.name, label, amountText, badge?.label])).join(', ')}
      onPress={onPress}
    />
  );
}
