import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { hasErrorCode } from '@/domain/errors/DomainError';
import { MERGE_CONFIRMATION_CODES, type MergeConfirmationCode } from '@/domain/errors/SyncErrorCode';
import { useLocalization } from '@/i18n/useLocalization';
import { formatDeviceName } from '@/services/sync/formatDeviceName';
import { Button } from '@/ui/Button';
import { ErrorState } from '@/ui/ErrorState';
import { StatusMessage } from '@/ui/StatusMessage';

interface MergeFailureProps {
  error: unknown;
  onConfirm: (code: MergeConfirmationCode) => unknown;
  onSendFirst: (recipientDeviceId: string) => unknown;
  onRetry: () => void;
  onCancel: () => void;
}

/** Shows why a merge stopped: it needs the owner's confirmation, or the change set was refused. */
export function MergeFailure({ error, onConfirm, onSendFirst, onRetry, onCancel }: MergeFailureProps) {
  const { t, formatError } = useLocalization();
  const code = MERGE_CONFIRMATION_CODES.find((candidate) => hasErrorCode(error, candidate));
  if (code && hasErrorCode(error, code)) {
    const name = formatDeviceName(
      { id: String(error.parameters.deviceId), name: String(error.parameters.deviceName) },
      t,
    );
    return (
      <StatusMessage
        icon={TriangleAlert}
        tone="yellow"
        title={t(`sync.confirmations.${code}`, { name })}
        message={formatError(error)}
      >
        {code === 'mergeChangesOwner' ? (
          <Button variant="danger" label={t('sync.receive.becomeStaff')} onPress={() => onConfirm(code)} />
        ) : (
          <Button label={t('sync.receive.accept')} onPress={() => onConfirm(code)} />
        )}
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </StatusMessage>
    );
  }
  return (
    <ErrorState title={t('sync.receive.failed')} error={error} onRetry={onRetry}>
      {hasErrorCode(error, 'changeSetIncomplete') && (
        <Button
          variant="secondary"
          label={t('sync.receive.sendFirst')}
          onPress={() => onSendFirst(String(error.parameters.senderDeviceId))}
        />
      )}
    </ErrorState>
  );
}
