import { useState } from 'react';

import { useDependencies } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { QrScanner } from '@/components/transfer/QrScanner';
import { useLocalization } from '@/i18n/useLocalization';
import { findPendingJoin, replyToInvitation, type PendingJoin } from '@/services/devices/pendingJoin';
import { Button } from '@/ui/Button';

import { InvitationCard } from './InvitationCard';
import { StaffCopyReceiver } from './StaffCopyReceiver';
import { StepLayout } from './StepLayout';

const STEP_COUNT = 3;

function JoinSteps({ pendingJoin }: { pendingJoin: PendingJoin | null }) {
  const { t } = useLocalization();
  const { haptics } = useDependencies();
  const prepareReply = useCommand(replyToInvitation);
  const [step, setStep] = useState<'scan' | 'reply' | 'receive'>('reply');

  async function handleInvitation(text: string) {
    await prepareReply({ text });
    haptics.playFeedback('success');
    setStep('reply');
  }

  if (!pendingJoin || step === 'scan') {
    return (
      <StepLayout
        stepNumber={1}
        stepCount={STEP_COUNT}
        title={t('sync.join.scanTitle')}
        instructions={t('sync.join.scanInstructions')}
      >
        <QrScanner onScan={handleInvitation} />
      </StepLayout>
    );
  }
  if (step === 'reply') {
    return (
      <StepLayout
        stepNumber={2}
        stepCount={STEP_COUNT}
        title={t('sync.join.replyTitle')}
        instructions={t('sync.join.replyInstructions')}
        footer={<Button label={t('sync.join.receiveData')} onPress={() => setStep('receive')} />}
      >
        <InvitationCard
          content={pendingJoin.reply}
          label={t('sync.join.qrLabel')}
          caption={pendingJoin.businessName}
        />
        <Button variant="text" label={t('sync.join.scanAnother')} onPress={() => setStep('scan')} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      stepNumber={3}
      stepCount={STEP_COUNT}
      title={t('sync.join.receiveTitle')}
      instructions={t('sync.join.receiveInstructions')}
      footer={<Button variant="text" label={t('sync.join.showAgain')} onPress={() => setStep('reply')} />}
    >
      <StaffCopyReceiver deviceId={pendingJoin.reply.deviceId} />
    </StepLayout>
  );
}

export function JoinBusinessScreen() {
  const { t } = useLocalization();
  const pendingJoinQuery = useServiceQuery(findPendingJoin);
  return (
    <Screen title={t('settings.welcome.join')}>
      <QueryView query={pendingJoinQuery}>
        {(pendingJoin) => <JoinSteps pendingJoin={pendingJoin} />}
      </QueryView>
    </Screen>
  );
}
