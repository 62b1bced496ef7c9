import type { Receipt, ReceiptRow } from './Receipt';

function renderRow({ style, label, value }: ReceiptRow): string {
  const text = value === undefined ? label : `${label}: ${value}`;
  return style === 'detail' ? `  ${text}` : text;
}

/** Columns are not aligned with spaces, because messaging apps use proportional fonts. */
export function renderReceiptText({ sections }: Receipt): string {
  return sections.map((rows) => rows.map(renderRow).join('\n')).join('\n\n');
}
