import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import { updateDeliveryDraft, type DeliveryDraft } from '@/services/deliveries/deliveryDraft';
import { Chip } from '@/ui/Chip';
import { OptionSheet } from '@/ui/sheets/OptionSheet';

const VAT_MODES = ['excluded', 'included'] as const;

/** Selects whether every typed cost of draft includes VAT. */
export function VatModeChip({ draft: { draftId, isVatIncluded } }: { draft: DeliveryDraft }) {
  const { t } = useLocalization();
  const updateDraft = useCommand(updateDeliveryDraft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMode = isVatIncluded ? 'included' : 'excluded';
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={t(`purchasing.vatModes.${selectedMode}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('purchasing.vatModes.title')}
          options={VAT_MODES.map((mode) => ({
            value: mode,
            label: t(`purchasing.vatModes.${mode}`),
            description: t(`purchasing.vatModes.${mode}Hint`),
          }))}
          value={selectedMode}
          onChange={(mode) => updateDraft({ draftId, isVatIncluded: mode === 'included' })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
