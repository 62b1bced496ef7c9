import { orderBy } from 'es-toolkit/array';
import Papa from 'papaparse';

import { DomainError } from '@/domain/errors/DomainError';

import { requireRowCountsWithinLimits } from './importLimits';
import { hasContent, type Table, type TableRow } from './Table';
import { removeTextMarker } from '../../csv/textMarker';
import { countKnownColumns, HEADER_SEARCH_ROW_COUNT } from '../columns/detectLayout';

/** In order of preference on a tie: a comma may be a decimal separator, which a tab or semicolon cannot. */
const DELIMITERS = ['\t', ';', ',', '|'];

/** fastMode would split the whole text into lines before the row limit can apply. */
const PARSER_OPTIONS = { newline: '\n', fastMode: false } as const;

/** Excel reads this first line as a setting and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;

/**
 * Papa Parse recognizes a quoted field only directly after its delimiter. The first alternative matches the
 * spaces between them, and the second consumes quoted text so that the spaces within it are kept.
 */
const PADDED_QUOTED_FIELD_PATTERN = /(^|[\t;,|]) +(?=")|((?<=^|[\t;,|" ])"[^"]*")/gm;

/** Papa Parse's own detection prefers equal row lengths, so title rows and decimal commas mislead it. */
function detectDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      ...PARSER_OPTIONS,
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
  const rows: TableRow[] = [];
  let nonBlankRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    ...PARSER_OPTIONS,
    step({ data, errors }) {
      // An unbalanced quote merges the following rows into one cell, so none of them can be validated.
      if (errors.length > 0) throw new DomainError('importQuoteUnclosed', { rowNumber: rows.length + 1 });
      const row = data.map((cell) => removeTextMarker(cell.trim()));
      rows.push(row);
      if (hasContent(row)) nonBlankRowCount += 1;
      requireRowCountsWithinLimits(nonBlankRowCount, rows.length);
    },
  });
  return rows;
}
