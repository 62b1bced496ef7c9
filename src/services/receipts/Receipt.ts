export interface ReceiptRow {
  style: 'title' | 'centered' | 'plain' | 'detail' | 'total';
  /** A single line, which may wrap. */
  label: string;
  /** Aligned to the end of the row. */
  value?: string;
}

/** The translated content that the preview, the text and the printed page all render. */
export interface Receipt {
  direction: 'ltr' | 'rtl';
  /** A rule separates consecutive sections. */
  sections: ReceiptRow[][];
}
