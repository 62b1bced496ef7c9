import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useDependencies, useServiceContext, useSession } from '@/components/contexts';
import type { PickedFile } from '@/platform/DocumentPicker';
import { previewImport, type ImportRequest } from '@/services/import/previewImport';
import { readImportFile, type TextEncoding } from '@/services/import/table/readImportFile';

/** A result of up to 100,000 rows is not compared, kept after use, or computed again after a command. */
const LARGE_RESULT_OPTIONS = { structuralSharing: false, gcTime: 0, staleTime: 'static' } as const;

export function useImportSource(file: PickedFile, encoding: TextEncoding) {
  const { fileSystem } = useDependencies();
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['importSource', file.uri, encoding],
    queryFn: () => readImportFile(fileSystem, file, encoding),
  });
}

/** request.table is too large for a query key, so it must not change while the caller is mounted. */
export function useImportPreview(request: ImportRequest) {
  const context = useServiceContext();
  const { isPro } = useSession();
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['importPreview', useId(), request.layout, request.answers, isPro],
    queryFn: ({ signal }) => previewImport(context, request, { signal }),
    placeholderData: keepPreviousData,
  });
}
