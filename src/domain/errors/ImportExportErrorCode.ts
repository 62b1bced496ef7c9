export type ImportExportErrorCode = never;
