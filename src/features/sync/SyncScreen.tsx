import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { listDevices } from '@/services/devices/listDevices';
import type { MergeResult } from '@/services/sync/mergeChangeSet';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

import { ChangeSetReceiver } from './ChangeSetReceiver';
import { ChangeSetSender } from './ChangeSetSender';
import { formatChangeCounts } from './formatChangeCounts';
import { StepLayout } from './StepLayout';
import { SyncResult } from './SyncResult';
import { SyncStart } from './SyncStart';
import { useOutgoingChangeSet } from './useOutgoingChangeSet';

const STEP_COUNT = 2;

interface SendStep {
  name: 'send';
  recipientDeviceId: string;
  /** Set when this phone has already received. */
  result?: MergeResult;
}

/** A sync is `send` then `receive`, or `receive` then `send`. */
type SyncStep =
  | { name: 'start' }
  | SendStep
  | { name: 'receive'; previousStep?: SendStep }
  | { name: 'result'; result: MergeResult };

function SyncSteps() {
  const { t } = useLocalization();
  const isShortScreen = useIsShortScreen();
  const devicesQuery = useServiceQuery(listDevices);
  const changeSet = useOutgoingChangeSet();
  const [step, setStep] = useState<SyncStep>({ name: 'start' });

  function startSending(recipientDeviceId: string, result?: MergeResult) {
    setStep({ name: 'send', recipientDeviceId, result });
    changeSet.prepareChangeSet({ recipientDeviceId });
  }

  switch (step.name) {
    case 'start':
      return (
        <QueryView query={devicesQuery}>
          {(devices) => (
            <SyncStart
              devices={devices}
              onSend={startSending}
              onReceive={() => setStep({ name: 'receive' })}
            />
          )}
        </QueryView>
      );
    case 'send': {
      const { result } = step;
      const nextStep: SyncStep = result
        ? { name: 'result', result }
        : { name: 'receive', previousStep: step };
      return (
        <StepLayout
          stepNumber={result ? 2 : 1}
          stepCount={STEP_COUNT}
          title={t('sync.send.title')}
          instructions={t(result ? 'sync.send.secondInstructions' : 'sync.send.firstInstructions')}
          footer={
            <Button
              variant="secondary"
              label={t(result ? 'sync.send.finish' : 'sync.send.next')}
              onPress={() => setStep(nextStep)}
            />
          }
        >
          {/* On a short screen the notice would push the QR code out of view. */}
          {result && !isShortScreen && (
            <Notice
              tone="green"
              message={t('sync.send.received', { changes: formatChangeCounts(result.changeCounts, t) })}
            />
          )}
          <ChangeSetSender recipientDeviceId={step.recipientDeviceId} changeSet={changeSet} />
        </StepLayout>
      );
    }
    case 'receive': {
      const { previousStep } = step;
      return (
        <StepLayout
          stepNumber={previousStep ? 2 : 1}
          stepCount={STEP_COUNT}
          title={t('sync.receive.title')}
          instructions={t(
            previousStep ? 'sync.receive.secondInstructions' : 'sync.receive.firstInstructions',
          )}
          footer={
            previousStep && (
              <Button
                variant="text"
                label={t('sync.receive.backToSending')}
                onPress={() => setStep(previousStep)}
              />
            )
          }
        >
          <ChangeSetReceiver
            onMerge={(result) =>
              previousStep || result.sender.isArchived
                ? setStep({ name: 'result', result })
                : startSending(result.sender.id, result)
            }
            onSendFirst={startSending}
            onCancel={() => setStep({ name: 'start' })}
          />
        </StepLayout>
      );
    }
    case 'result':
      return <SyncResult result={step.result} />;
  }
}

export function SyncScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('sync.title')} headerKind="close">
      <SyncSteps />
    </Screen>
  );
}
