import { orderBy } from 'es-toolkit/array';
import Papa from 'papaparse';

import { DomainError } from '@/domain/errors/DomainError';

import { createRowCountError } from './importLimits';
import type { Table } from './Table';
import { removeTextMarker } from '../../csv/textMarker';
import { countKnownColumns, HEADER_SEARCH_ROW_COUNT } from '../columns/detectLayout';

/** In order of preference on a tie: a comma may be a decimal separator, which a tab or semicolon cannot. */
const DELIMITERS = ['\t', ';', ',', '|'];

/** Excel's own row limit. It bounds the memory for blank rows, which the import's limit does not count. */
const MAXIMUM_PARSED_ROW_COUNT = 2 ** 20;

/** Excel reads this first line as a setting and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;

/** Papa Parse recognizes a quoted field only directly after its delimiter. */
const PADDED_QUOTED_FIELD_PATTERN = /(^|[\t;,|]) *((?:"[^"]*")+)/gm;

/** Papa Parse's own detection prefers equal row lengths, so title rows and decimal commas mislead it. */
function detectDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    return {
      delimiter,
      knownColumnCount: countKnownColumns(data),
      splitRowCount: data.filter((row) => row.length > 1).length,
    };
  });
  return orderBy(candidates, ['knownColumnCount', 'splitRowCount'], ['desc'])[0]?.delimiter;
}

export function parseCsv(fileText: string): Table {
  const text = fileText
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '')
    .replace(PADDED_QUOTED_FIELD_PATTERN, '$1$2')
    .trimEnd();
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    preview: MAXIMUM_PARSED_ROW_COUNT + 1,
    fastMode: false,
  });
  if (data.length > MAXIMUM_PARSED_ROW_COUNT) throw createRowCountError();
  // An unbalanced quote merges the following rows into one cell, so none of them can be validated.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new DomainError('importQuoteUnclosed', { rowNumber: (quoteError.row ?? 0) + 1 });
  return data.map((row) => row.map((cell) => removeTextMarker(cell.trim())));
}
