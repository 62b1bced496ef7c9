import { readFileSync, writeFileSync } from 'node:fs';

import { chromium, expect, test } from '@playwright/test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { createDemoBarcode } from '@dev/demo/demoCatalog';

import { getLaunchOptions } from '../../scripts/browser/launchOptions';
import { PreviewApp } from '../../scripts/browser/PreviewApp';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_WIDTH = 4;
const QUIET_ZONE_WIDTH = 128;
const MILK_BARCODE = createDemoBarcode(10);

/** Writes a one-frame YUV4MPEG2 video of an EAN-13, which Chromium loops as a camera feed. */
async function writeBarcodeVideo(videoPath, code) {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
  });
  const { symbol } = await writeBarcode(code, { format: 'EAN13' });
  const lumaRow = Buffer.alloc(FRAME_WIDTH, 255);
  for (let x = 0; x < symbol.width * MODULE_WIDTH; x += 1)
    lumaRow[QUIET_ZONE_WIDTH + x] = symbol.data[Math.floor(x / MODULE_WIDTH)];
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chromaPlanes = Buffer.alloc((FRAME_WIDTH * FRAME_HEIGHT) / 2, 128);
  writeFileSync(
    videoPath,
    Buffer.concat([header, Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, lumaRow), chromaPlanes]),
  );
}

test('an EAN-13 decoded from a video feed adds its product', async ({ baseURL }, testInfo) => {
  const videoPath = testInfo.outputPath('barcode.y4m');
  await writeBarcodeVideo(videoPath, MILK_BARCODE);
  const browser = await chromium.launch(
    getLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
  const app = new PreviewApp(await browser.newPage({ permissions: ['camera'] }), 'en');
  await app.open(`${baseURL}/?camera`);
  await app.loadDemoShop();

  await app.pressButton('Scan barcode');

  await expect(app.page.getByText('Milk 1 L added')).toBeVisible();
  await browser.close();
});
