import { useState } from 'react';

import { useDependencies, useIsOwner } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { OwnerOnlyState } from '@/components/OwnerOnlyState';
import { Screen } from '@/components/screen/Screen';
import { QrScanner } from '@/components/transfer/QrScanner';
import { useLocalization } from '@/i18n/useLocalization';
import { acceptInvitationReply, createInvitation } from '@/services/devices/invitations';
import type { Invitation } from '@/services/devices/invitationText';
import { Button } from '@/ui/Button';

import { InvitationCard } from './InvitationCard';
import { InviteIntroduction } from './InviteIntroduction';
import { StaffCopySender } from './StaffCopySender';
import { StepLayout } from './StepLayout';
import { useStaffCopy } from './useStaffCopy';

const STEP_COUNT = 3;

function InviteSteps({ navigation, route }: ScreenProps<'InviteDevice'>) {
  const { t } = useLocalization();
  const { crypto, haptics } = useDependencies();
  const issueInvitation = useCommand(createInvitation);
  const acceptReply = useCommand(acceptInvitationReply);
  const staffCopy = useStaffCopy();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  const [deviceId, setDeviceId] = useState(route.params?.deviceId);

  async function handleReply(text: string) {
    const reply = await acceptReply({ text });
    haptics.playFeedback('success');
    setDeviceId(reply.deviceId);
    staffCopy.prepareCopy(reply.deviceId);
  }

  if (deviceId !== undefined) {
    return (
      <StepLayout
        stepNumber={3}
        stepCount={STEP_COUNT}
        title={t('sync.invite.sendTitle')}
        instructions={t('sync.invite.sendInstructions')}
        footer={<Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <StaffCopySender deviceId={deviceId} staffCopy={staffCopy} />
      </StepLayout>
    );
  }
  if (!invitation)
    return <InviteIntroduction onCreate={async () => setInvitation(await issueInvitation(crypto))} />;
  if (isScanning) {
    return (
      <StepLayout
        stepNumber={2}
        stepCount={STEP_COUNT}
        title={t('sync.invite.scanTitle')}
        instructions={t('sync.invite.scanInstructions')}
        footer={
          <Button variant="text" label={t('sync.invite.showAgain')} onPress={() => setIsScanning(false)} />
        }
      >
        <QrScanner onScan={handleReply} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      stepNumber={1}
      stepCount={STEP_COUNT}
      title={t('sync.invite.showTitle')}
      instructions={t('sync.invite.showInstructions')}
      footer={<Button label={t('sync.invite.scanReply')} onPress={() => setIsScanning(true)} />}
    >
      <InvitationCard
        content={invitation}
        label={t('sync.invite.qrLabel')}
        caption={t('sync.invite.validUntil', { expiresAt: invitation.expiresAt })}
      />
    </StepLayout>
  );
}

export function InviteDeviceScreen(props: ScreenProps<'InviteDevice'>) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  return (
    <Screen title={t('settings.inviteDevice')} headerKind="close">
      {isOwner ? <InviteSteps {...props} /> : <OwnerOnlyState message={t('errors.ownerRoleRequired')} />}
    </Screen>
  );
}
