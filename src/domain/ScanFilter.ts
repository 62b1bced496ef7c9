import { getBarcodeKey, type BarcodeFormat, type BarcodeRead } from './barcode';

/** A code has left the view when no frame has reported it for this long. */
const VISIBILITY_TIMEOUT_MS = 900;

/** Formats without a mandatory check digit, where one frame can be a partial read. */
const UNCHECKED_FORMATS: readonly BarcodeFormat[] = ['itf14', 'code39'];

/** Reduces the camera's per-frame reads to one scan for each time that a code enters the view. */
export class ScanFilter {
  private readonly visibleCodes = new Map<string, { lastReadAt: number; readCount: number }>();

  hasVisibleCode(epochMs: number): boolean {
    this.removeExpiredCodes(epochMs);
    return this.visibleCodes.size > 0;
  }

  /** Records read and returns whether it counts as a new scan. */
  registerRead(read: BarcodeRead, epochMs: number): boolean {
    this.removeExpiredCodes(epochMs);
    const key = getBarcodeKey(read.data);
    const readCount = (this.visibleCodes.get(key)?.readCount ?? 0) + 1;
    this.visibleCodes.set(key, { lastReadAt: epochMs, readCount });
    return readCount === (UNCHECKED_FORMATS.includes(read.format) ? 2 : 1);
  }

  private removeExpiredCodes(epochMs: number): void {
    for (const [key, { lastReadAt }] of this.visibleCodes) {
      // The absolute difference also expires a code when the clock is set back.
      if (Math.abs(epochMs - lastReadAt) > VISIBILITY_TIMEOUT_MS) this.visibleCodes.delete(key);
    }
  }
}
