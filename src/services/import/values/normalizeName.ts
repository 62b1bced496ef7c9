import type { Cell } from '../table/Table';

/** Composes accents and replaces line breaks, tabs and no-break spaces with spaces. */
export function normalizeName(cell: Cell): string {
  return String(cell).normalize('NFC').replace(/\s/g, ' ');
}
