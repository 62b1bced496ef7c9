import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { listDevices } from '@/services/devices/listDevices';
import type { MergeResult } from '@/services/sync/mergeChangeSet';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { ChangeSetReceiver } from './ChangeSetReceiver';
import { ChangeSetSender } from './ChangeSetSender';
import { formatChangeCounts } from './formatChangeCounts';
import { StepLayout } from './StepLayout';
import { SyncResult } from './SyncResult';
import { SyncStart } from './SyncStart';
import { useOutgoingChangeSet } from './useOutgoingChangeSet';

const STEP_COUNT = 2;

/** A sync is `send` then `receive`, or `receive` then `send`. */
type SyncStep =
  | { name: 'start' }
  | { name: 'send'; recipientDeviceId: string; result?: MergeResult }
  | { name: 'receive'; hasSent: boolean }
  | { name: 'result'; result: MergeResult };

function SyncSteps() {
  const { t } = useLocalization();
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
              onReceive={() => setStep({ name: 'receive', hasSent: false })}
            />
          )}
        </QueryView>
      );
    case 'send': {
      const { result } = step;
      const nextStep: SyncStep = result ? { name: 'result', result } : { name: 'receive', hasSent: true };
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
          {result && (
            <Notice
              tone="green"
              message={t('sync.send.received', { changes: formatChangeCounts(result.changeCounts, t) })}
            />
          )}
          <ChangeSetSender recipientDeviceId={step.recipientDeviceId} changeSet={changeSet} />
        </StepLayout>
      );
    }
    case 'receive':
      return (
        <StepLayout
          stepNumber={step.hasSent ? 2 : 1}
          stepCount={STEP_COUNT}
          title={t('sync.receive.title')}
          instructions={t(
            step.hasSent ? 'sync.receive.secondInstructions' : 'sync.receive.firstInstructions',
          )}
        >
          <ChangeSetReceiver
            onMerge={(result) =>
              step.hasSent || result.sender.isArchived
                ? setStep({ name: 'result', result })
                : startSending(result.sender.id, result)
            }
            onSendFirst={startSending}
            onCancel={() => setStep({ name: 'start' })}
          />
        </StepLayout>
      );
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
