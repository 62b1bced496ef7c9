import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import JSZip from 'jszip';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { createTransferDecoder } from '@/services/transfer/qrTransfer';
import { nodeCrypto } from '@dev/node/nodeCrypto';

import { PreviewApp } from '../../scripts/browser/PreviewApp';

test('screenshots of the QR frames complete a transfer with every fifth frame dropped', async ({ page }) => {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
  });
  const app = new PreviewApp(page, 'en');
  await app.open('/');
  await app.loadDemoShop({ hasHistory: false });
  await app.openTab('Settings');
  await app.pressButton('Data transfer');
  await app.pressButton('Send from this phone');
  await app.pressButton('Show QR code');

  const decodeFrame = createTransferDecoder(nodeCrypto);
  let payload = null;
  while (!payload) {
    const [{ text }] = await readBarcodes(await app.getControl('img', 'Transfer QR code').screenshot(), {
      formats: ['QRCode'],
    });
    if (JSON.parse(text).i % 5 !== 0) ({ payload } = await decodeFrame(text));
  }

  const archive = await JSZip.loadAsync(payload, { checkCRC32: true });
  expect(await archive.file('business.json').async('string')).toContain('Rose Street Market');
});
