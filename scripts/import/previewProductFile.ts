import { readFile, stat } from 'node:fs/promises';

import { sortBy } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { kebabCase } from 'es-toolkit/string';

import { getCalendarDate } from '@/domain/calendarDate';
import { DomainError } from '@/domain/errors/DomainError';
import { createLocalization, type Localization } from '@/i18n/createLocalization';
import { detectLayout } from '@/services/import/columns/detectLayout';
import { hasKeyColumn } from '@/services/import/columns/Layout';
import { planProducts } from '@/services/import/entities/planProducts';
import { parseRecords } from '@/services/import/rows/parseRecords';
import { readImportFile, TEXT_ENCODINGS } from '@/services/import/table/readImportFile';
import { findOpenQuestion, FORMAT_CHOICES } from '@/services/import/values/ValueFormat';

import { parsePreviewArguments } from './parsePreviewArguments';

const EMPTY_CATALOG = { products: [], barcodes: [], remainingCapacity: Infinity };
const REGION = { decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true };

async function buildPreview(options: ReturnType<typeof parsePreviewArguments>, { t }: Localization) {
  const { filePath, encoding, currency } = options;
  const file = { uri: filePath, name: filePath, byteCount: (await stat(filePath)).size };
  const { table } = await readImportFile({ readFile: (uri) => readFile(uri) }, file, encoding);
  const layout = detectLayout('products', table);
  if (!hasKeyColumn(layout)) throw new DomainError('importKeyColumnMissing');

  const { records, skippedRows, questions } = await parseRecords(
    { table, layout, answers: options },
    currency,
  );
  const question = findOpenQuestion(questions, options);
  if (question) {
    const { setting, rowNumber, text } = question;
    const message = t(`importExport.questions.${setting}`, { rowNumber, text });
    throw new Error(`${message} (--${kebabCase(setting)} ${FORMAT_CHOICES[setting].join('|')})`);
  }

  const plan = planProducts(records, EMPTY_CATALOG);
  return {
    products: plan.rows.map(({ record }) => omit(record, ['rowNumber'])),
    skippedRows: sortBy([...skippedRows, ...plan.skippedRows], ['rowNumber']).map((row) =>
      pick(row, ['rowNumber', 'reason']),
    ),
  };
}

/** Returns what the app would import into an empty shop. Throws the cause where the app would ask or refuse. */
export async function previewProductFile(commandArguments: string[]) {
  const options = parsePreviewArguments(commandArguments);
  const localization = createLocalization({
    language: options.language,
    currencyCode: options.currency,
    region: REGION,
    currentDate: getCalendarDate(Date.now(), 0),
  });
  try {
    return await buildPreview(options, localization);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const hint = error.code === 'importEncodingInvalid' ? ` (--encoding ${TEXT_ENCODINGS.join('|')})` : '';
    throw new Error(localization.formatError(error) + hint, { cause: error });
  }
}
