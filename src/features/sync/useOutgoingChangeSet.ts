import { format } from 'date-fns/format';
import { useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import { useLongTask } from '@/components/useLongTask';
import { getDeviceCode } from '@/services/sales/getNextReceiptNumber';
import { createChangeSet, type ChangeSetInput } from '@/services/sync/createChangeSet';
import { useAsyncAction } from '@/ui/useAsyncAction';

interface PreparedChangeSet extends ChangeSetInput {
  bytes: Uint8Array;
  fileName: string;
}

export type OutgoingChangeSet = ReturnType<typeof useOutgoingChangeSet>;

export function useOutgoingChangeSet() {
  const context = useServiceContext();
  const { crypto, clock } = useDependencies();
  const task = useLongTask();
  const [content, setContent] = useState<PreparedChangeSet | null>(null);

  const { runAction: prepareChangeSet } = useAsyncAction((input: ChangeSetInput) => {
    setContent(null);
    return task.runTask(async (options) => {
      const bytes = await createChangeSet(context, crypto, input, options);
      const fileName = `shop-sync-${getDeviceCode(context.deviceId)}-${format(clock.getTime(), 'yyyy-MM-dd-HHmm')}.zip`;
      setContent({ ...input, bytes, fileName });
    });
  });

  return { task, content, prepareChangeSet };
}
