import readerWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { AppDependencies } from '@/platform/AppDependencies';
import type { PrintJob } from '@/platform/Printer';

import { browserFileSystem, downloadFile } from './browserFileSystem';
import { browserSqliteDriver } from './browserSqliteDriver';
import { drawnCamera } from './drawnCamera';
import { createFakeNotifications } from '../fakeNotifications';

/** By default, expo-camera's web decoder downloads its WebAssembly module from a CDN. */
async function configureLocalDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => readerWasmUrl } });
}

async function openPrintDialog({ html }: PrintJob) {
  const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  printWindow?.addEventListener('load', () => printWindow.print());
}

/** Stand-ins for the capabilities that a browser lacks. `?camera` in the address selects the webcam. */
export function createBrowserAdapters() {
  const usesWebcam = new URLSearchParams(window.location.search).has('camera');
  if (usesWebcam) void configureLocalDecoder();
  return {
    ...(!usesWebcam && { barcodeScanner: drawnCamera }),
    fileSystem: browserFileSystem,
    notifications: createFakeNotifications(),
    // A page cannot render a PDF, so the preview downloads the HTML that a phone would convert.
    printer: { renderPdf: async ({ html }) => new TextEncoder().encode(html), openPrintDialog },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    sharing: { shareText: async (text) => window.alert(text), shareFile: downloadFile },
    sqliteDriver: browserSqliteDriver,
  } satisfies Partial<AppDependencies>;
}
