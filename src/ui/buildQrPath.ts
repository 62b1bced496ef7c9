import { create as createQrCode } from 'qrcode';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns the SVG path of text's dark modules, and the side of its square including the quiet zone. */
export function buildQrPath(text: string): { path: string; sideLength: number } {
  // One byte segment and a fixed mask skip the library's searches, which would take most of a frame's time.
  const { modules } = createQrCode([{ mode: 'byte', data: new TextEncoder().encode(text) }], {
    errorCorrectionLevel: 'L',
    maskPattern: 2,
  });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    const rowBits = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const { 0: darkRun, index: column } of rowBits.matchAll(/1+/g)) {
      path += `M${column + QUIET_ZONE_MODULE_COUNT} ${row + QUIET_ZONE_MODULE_COUNT}h${darkRun.length}v1h-${darkRun.length}z`;
    }
  }
  return { path, sideLength: modules.size + 2 * QUIET_ZONE_MODULE_COUNT };
}
