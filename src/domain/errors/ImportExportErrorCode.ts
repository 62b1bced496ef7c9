export type ImportExportErrorCode =
  | 'importFileTooLarge'
  | 'importTooManyRows'
  | 'importFileEmpty'
  | 'importFileUnsupported'
  | 'importEncodingInvalid'
  | 'importQuoteUnclosed'
  | 'importKeyColumnMissing'
  | 'importAnswerRequired';
