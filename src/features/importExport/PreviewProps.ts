import type { ImportPreview, ImportRequest } from '@/services/import/previewImport';

export interface PreviewProps {
  request: ImportRequest;
  preview: ImportPreview;
  onChange: (patch: Partial<ImportRequest>) => void;
}
