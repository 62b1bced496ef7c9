import { chunk } from 'es-toolkit/array';

import { DomainError } from '@/domain/errors/DomainError';

import { hasKeyColumn } from './columns/Layout';
import { IMPORTERS, previewImport, type ImportRequest, type ImportSummary } from './previewImport';
import { reportProgress, type LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { findOpenQuestion } from './values/ValueFormat';
import { runInTransaction } from '../writePath/runInTransaction';

/** Imports the valid rows in one transaction, which a cancellation or a failure rolls back. */
export function importTable(
  context: ServiceContext,
  request: ImportRequest,
  taskOptions: LongTaskOptions = {},
): Promise<ImportSummary> {
  return runInTransaction(context, async (transaction) => {
    if (!hasKeyColumn(request.layout)) throw new DomainError('importKeyColumnMissing');
    const { rows, questions, ...summary } = await previewImport(transaction, request, {
      signal: taskOptions.signal,
    });
    const question = findOpenQuestion(questions, request.answers);
    if (question)
      throw new DomainError('importAnswerRequired', { rowNumber: question.rowNumber, text: question.text });

    const { saveRows, rowsPerChunk } = IMPORTERS[request.entity];
    const rowChunks = chunk(rows, rowsPerChunk);
    for (const [chunkIndex, rowChunk] of rowChunks.entries()) {
      await saveRows(transaction, rowChunk, request);
      await reportProgress(taskOptions, (chunkIndex + 1) / rowChunks.length);
    }
    return summary;
  });
}
