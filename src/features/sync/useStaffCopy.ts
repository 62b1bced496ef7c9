import { useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import { useLongTask } from '@/components/useLongTask';
import { createStaffCopy } from '@/services/devices/createStaffCopy';
import { useAsyncAction } from '@/ui/useAsyncAction';

export type StaffCopy = ReturnType<typeof useStaffCopy>;

export function useStaffCopy() {
  const context = useServiceContext();
  const dependencies = useDependencies();
  const task = useLongTask();
  const [content, setContent] = useState<{ bytes: Uint8Array; fileName: string } | null>(null);

  const { runAction: prepareCopy } = useAsyncAction((deviceId: string) =>
    task.runTask(async (options) => {
      const file = await createStaffCopy(context, dependencies, { deviceId }, options);
      setContent({ bytes: await dependencies.fileSystem.readFile(file.uri), fileName: file.name });
    }),
  );

  return { task, content, prepareCopy };
}
