import { base64 } from '@scure/base';
import { withTimeout } from 'es-toolkit/promise';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer, PrintJob } from '../Printer';

/** expo-print has no timeout of its own. */
const RENDER_TIMEOUT_MS = 60_000;

function toPrintOptions(job: PrintJob) {
  // Without textZoom, Android applies the system text size and pages overflow.
  return { html: job.html, width: job.pageWidthPoints, height: job.pageHeightPoints, textZoom: 100 };
}

/** iOS rejects with this code when the user closes the dialog; Android resolves. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoPrinter: Printer = {
  async renderPdf(job) {
    // In Expo Go on Android, expo-file-system has no access to the PDF's file, so the content comes as base64.
    const pdf = await withTimeout(
      () => printToFileAsync({ ...toPrintOptions(job), base64: true }),
      RENDER_TIMEOUT_MS,
    );
    const file = new File(pdf.uri);
    if (file.exists) file.delete();
    if (!pdf.base64) throw new Error(`printToFileAsync returned no content: uri=${pdf.uri}`);
    return base64.decode(pdf.base64);
  },
  async openPrintDialog(job) {
    try {
      await printAsync(toPrintOptions(job));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
