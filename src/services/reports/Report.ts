import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { DocumentType } from '@/domain/documentType';
import type { Account } from '@/domain/ledger';
import type { Unit } from '@/domain/quantity';

import type { LongTaskOptions } from '../longTask';
import type { ReportColumn } from './reportColumns';

/** The record that a row opens on the screen. */
export type ReportLink =
  | { type: 'account'; account: Account }
  | { type: 'day'; date: CalendarDate }
  | { type: 'document'; documentId: string; documentType: DocumentType }
  | { type: 'product'; productId: string };

/** A missing or null column is an empty cell. */
export interface ReportRow extends Partial<Record<ReportColumn, string | number | null>> {
  /** The unit of `quantity`. */
  unit?: Unit | null;
  link?: ReportLink;
  isTotal?: boolean;
  /** Makes this row the subtotal of a group. */
  subRows?: ReportRow[];
}

export interface ReportTable {
  title: string;
  subtitle?: string;
  /** The columns that identify a row. A phone always shows them. */
  labelColumns: [ReportColumn, ...ReportColumn[]];
  figureColumns: ReportColumn[];
  /** The sets of figures that a phone shows one at a time. Defaults to figureColumns. */
  columnSets?: { label: string; columns: ReportColumn[] }[];
  isSortable?: boolean;
  rows: ReportRow[];
  totalRow?: ReportRow;
  /** Yields the rows that follow `rows`, when they may be too many to hold in memory. */
  streamRows?: (options: LongTaskOptions) => AsyncIterable<ReportRow[]>;
}

export interface ReportNotice {
  tone: 'green' | 'yellow' | 'red' | 'blue';
  message: string;
}

/** The one definition from which a report's screen, PDF and CSV are rendered. */
export interface Report {
  title: string;
  range: DateRange;
  /** The first column is the headline figure. */
  keyFigures: { columns: ReportColumn[]; row: ReportRow };
  notices: ReportNotice[];
  /** Empty when nothing was recorded in range. */
  tables: ReportTable[];
}
