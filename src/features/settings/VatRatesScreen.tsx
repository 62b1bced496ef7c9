import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useBusiness, useSession } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { updateBusiness } from '@/services/business/updateBusiness';
import { addVatRate, removeVatRate } from '@/services/business/vatRates';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { MenuSheet } from '@/ui/sheets/MenuSheet';
import { NumberSheet } from '@/ui/sheets/NumberSheet';
import { Text } from '@/ui/Text';

export function VatRatesScreen() {
  const { t, formatPercent } = useLocalization();
  const { vatRates } = useSession();
  const { defaultVatRateBasisPoints } = useBusiness();
  const addRate = useCommand(addVatRate);
  const removeRate = useCommand(removeVatRate);
  const saveBusiness = useCommand(updateBusiness);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [selectedRate, setSelectedRate] = useState<number | null>(null);

  return (
    <Screen title={t('settings.vatRates')}>
      <ScrollContent>
        <RowGroup>
          {vatRates.map((rate) =>
            rate === defaultVatRateBasisPoints ? (
              <ListRow
                key={rate}
                title={formatPercent(rate)}
                trailing={<Badge label={t('settings.default')} tone="green" />}
              />
            ) : (
              <ListRow
                key={rate}
                title={formatPercent(rate)}
                hasChevron
                onPress={() => setSelectedRate(rate)}
              />
            ),
          )}
        </RowGroup>
        <Text variant="secondary">{t('settings.vatRatesHint')}</Text>
      </ScrollContent>
      <ScreenFooter>
        <Button icon={Plus} label={t('settings.addVatRate')} onPress={() => setIsAddSheetOpen(true)} />
      </ScreenFooter>
      {isAddSheetOpen && (
        <NumberSheet
          title={t('common.vatRate')}
          kind="percent"
          onSubmit={(rate) => addRate({ rateBasisPoints: rate ?? 0 })}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
      {selectedRate !== null && (
        <MenuSheet
          title={formatPercent(selectedRate)}
          items={[
            {
              icon: Star,
              tone: 'green',
              title: t('settings.makeDefault'),
              onPress: () => saveBusiness({ defaultVatRateBasisPoints: selectedRate }),
            },
            {
              icon: Trash,
              tone: 'red',
              title: t('common.remove'),
              onPress: () => removeRate({ rateBasisPoints: selectedRate }),
            },
          ]}
          onClose={() => setSelectedRate(null)}
        />
      )}
    </Screen>
  );
}
