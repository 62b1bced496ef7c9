/**
 * The page has no margins, so html supplies its own padding. iOS repeats neither `<thead>` nor fixed
 * elements across pages, and loads no local assets.
 */
export interface PrintJob {
  html: string;
  pageWidthPoints: number;
  pageHeightPoints: number;
}

export interface Printer {
  renderPdf: (job: PrintJob) => Promise<Uint8Array>;
  /** Opens the system print dialog. Also resolves when the user cancels it. */
  openPrintDialog: (job: PrintJob) => Promise<void>;
}
