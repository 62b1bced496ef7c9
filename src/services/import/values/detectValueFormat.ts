import { compact, uniqBy } from 'es-toolkit/array';

import type { RecordField } from './fieldParsers';
import { parseDate } from './parseDate';
import { parseNumber, shiftDecimalPoint, type NumberKind } from './parseNumber';
import { parseVatRate } from './parseVatRate';
import { FORMAT_CHOICES, type FormatQuestion, type FormatSetting, type ValueFormat } from './ValueFormat';
import type { MappedRow } from '../rows/mapRows';
import type { Cell } from '../table/Table';

const NUMBER_FIELDS: [RecordField, NumberKind][] = [
  ['salePrice', 'amount'],
  ['costPrice', 'amount'],
  ['openingBalance', 'amount'],
  ['creditLimit', 'amount'],
  ['quantity', 'quantity'],
  ['lowStockThreshold', 'quantity'],
  ['vatRateBasisPoints', 'percentage'],
];

function listDistinctCells(rows: readonly MappedRow[], field: RecordField) {
  return uniqBy(rows, (row) => row.cells[field]).flatMap(({ rowNumber, cells }) =>
    cells[field] === undefined ? [] : [{ rowNumber, cell: cells[field] }],
  );
}

/** Parses each of cells under both choices of setting. */
function interpretCells<Setting extends FormatSetting>(
  cells: readonly { rowNumber: number; cell: Cell }[],
  setting: Setting,
  parseCell: (cell: Cell, answer: ValueFormat[Setting]) => string | number | null,
): FormatQuestion[] {
  const answers = FORMAT_CHOICES[setting] as readonly string[] as readonly ValueFormat[Setting][];
  return cells.map(({ rowNumber, cell }) => ({
    setting,
    rowNumber,
    text: String(cell),
    choices: answers.map((answer) => ({ answer, value: parseCell(cell, answer) })),
  }));
}

function isAmbiguous({ choices: [first, second] }: FormatQuestion): boolean {
  return first?.value !== null && second?.value !== null && first?.value !== second?.value;
}

/**
 * A cell that is valid under only one choice is a vote for it. The majority decides, unless the votes are
 * tied, or an ambiguous cell exists and the votes are not unanimous.
 */
function countVotes(interpretations: FormatQuestion[]): { choiceIndex: 0 | 1; question?: FormatQuestion } {
  const votes = interpretations.filter(
    ({ choices }) => choices.filter(({ value }) => value !== null).length === 1,
  );
  const firstVoteCount = votes.filter(({ choices }) => choices[0]?.value !== null).length;
  const secondVoteCount = votes.length - firstVoteCount;
  const ambiguousCell = interpretations.find(isAmbiguous);
  if (firstVoteCount === secondVoteCount) return { choiceIndex: 0, question: ambiguousCell ?? votes[0] };
  const isUnanimous = firstVoteCount === 0 || secondVoteCount === 0;
  return {
    choiceIndex: firstVoteCount > secondVoteCount ? 0 : 1,
    question: isUnanimous ? undefined : ambiguousCell,
  };
}

function interpretNumbers(rows: readonly MappedRow[]): FormatQuestion[] {
  return NUMBER_FIELDS.flatMap(([field, kind]) => {
    const cells = listDistinctCells(rows, field).filter(
      ({ cell }) => typeof cell === 'string' && /\D/.test(cell),
    );
    return interpretCells(cells, 'decimalSeparator', (cell, separator) => parseNumber(cell, kind, separator));
  });
}

function listVatQuestions(rows: readonly MappedRow[], format: ValueFormat): (FormatQuestion | undefined)[] {
  const cells = listDistinctCells(rows, 'vatRateBasisPoints');
  const scaleQuestion = interpretCells(cells, 'vatScale', (cell, vatScale) =>
    parseVatRate(cell, { ...format, vatScale }),
  ).find(isAmbiguous);
  const inexactRate = cells
    .map(({ rowNumber, cell }) => ({ rowNumber, basisPoints: parseVatRate(cell, format) ?? 0 }))
    .find(({ basisPoints }) => basisPoints % 1 > 0);
  return [
    scaleQuestion,
    inexactRate && {
      setting: 'vatRounding',
      rowNumber: inexactRate.rowNumber,
      text: `${shiftDecimalPoint(inexactRate.basisPoints, -2)}%`,
      choices: [
        { answer: 'round', value: Math.round(inexactRate.basisPoints) },
        { answer: 'skip', value: null },
      ],
    },
  ];
}

/** Returns the format of rows. A setting with an unanswered question has a provisional value. */
export function detectValueFormat(
  rows: readonly MappedRow[],
  answers: Partial<ValueFormat>,
): { format: ValueFormat; questions: FormatQuestion[] } {
  const numberVotes = countVotes(interpretNumbers(rows));
  const dateVotes = countVotes(interpretCells(listDistinctCells(rows, 'expiryDate'), 'dateOrder', parseDate));
  const format: ValueFormat = {
    decimalSeparator: answers.decimalSeparator ?? FORMAT_CHOICES.decimalSeparator[numberVotes.choiceIndex],
    dateOrder: answers.dateOrder ?? FORMAT_CHOICES.dateOrder[dateVotes.choiceIndex],
    vatScale: answers.vatScale ?? 'percent',
    vatRounding: answers.vatRounding ?? 'round',
  };
  return {
    format,
    questions: compact([numberVotes.question, dateVotes.question, ...listVatQuestions(rows, format)]),
  };
}
