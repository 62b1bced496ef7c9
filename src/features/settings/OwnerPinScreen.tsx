import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useDependencies } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { DomainError } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import { enterStaffMode, hasOwnerPin, removeOwnerPin, setOwnerPin } from '@/services/session/ownerPin';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { PinSheet } from './PinSheet';

type SetupStep =
  { name: 'enter' } | { name: 'repeat'; firstPin: string } | { name: 'recoveryCode'; recoveryCode: string };

export function OwnerPinScreen() {
  const { t } = useLocalization();
  const { crypto } = useDependencies();
  const query = useServiceQuery(hasOwnerPin);
  const savePin = useCommand(setOwnerPin);
  const removePin = useCommand(removeOwnerPin);
  const lockPhone = useCommand(enterStaffMode);
  const [step, setStep] = useState<SetupStep | null>(null);
  const startSetup = () => setStep({ name: 'enter' });
  const closeSheet = () => setStep(null);

  async function submitPin(pin: string) {
    if (step?.name !== 'repeat') return setStep({ name: 'repeat', firstPin: pin });
    if (pin === step.firstPin)
      return setStep({ name: 'recoveryCode', recoveryCode: await savePin(crypto, pin) });
    startSetup();
    throw new DomainError('pinMismatch');
  }

  const actionsWithPin = (
    <>
      <Button icon={Lock} label={t('settings.pin.lock')} onPress={lockPhone} />
      <Button variant="secondary" label={t('settings.pin.change')} onPress={startSetup} />
      <Button variant="text" label={t('settings.pin.remove')} onPress={removePin} />
    </>
  );
  return (
    <Screen title={t('settings.pin.title')}>
      <QueryView query={query}>
        {(hasPin) => (
          <EmptyState
            icon={KeyRound}
            accentIcons={[Lock, Users, ShoppingBasket]}
            title={t('settings.pin.heading')}
            message={t('settings.pin.description')}
          >
            {hasPin ? actionsWithPin : <Button label={t('settings.pin.set')} onPress={startSetup} />}
          </EmptyState>
        )}
      </QueryView>
      {step && step.name !== 'recoveryCode' && (
        <PinSheet title={t(`settings.pin.${step.name}`)} onSubmit={submitPin} onClose={closeSheet} />
      )}
      {step?.name === 'recoveryCode' && (
        <Sheet
          title={t('settings.pin.recoveryCode')}
          onClose={closeSheet}
          footer={<Button label={t('settings.pin.recoveryCodeSaved')} onPress={closeSheet} />}
        >
          <Card>
            <Text selectable variant="title" align="center">
              {step.recoveryCode}
            </Text>
          </Card>
          <Text>{t('settings.pin.recoveryCodeHint')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
