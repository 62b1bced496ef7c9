import type { Cell } from '@/services/import/table/Table';

const SAMPLE_CELL_COUNT = 3;
const MAXIMUM_CELL_LENGTH = 24;

/** Returns the first non-blank cells as one short line. */
export function formatCellSample(cells: readonly Cell[]): string {
  return cells
    .filter((cell) => cell !== '')
    .slice(0, SAMPLE_CELL_COUNT)
    .map(String)
    .map((text) => (text.length > MAXIMUM_CELL_LENGTH ? `${text.slice(0, MAXIMUM_CELL_LENGTH)}…` : text))
    .join(' · ');
}
