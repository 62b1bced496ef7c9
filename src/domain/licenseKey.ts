import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, hex } from '@scure/base';

/** A 64-byte signature in unpadded base64url. Its last character carries only two bits. */
const LICENSE_KEY_PATTERN = /(?:^|[^\w-])([\w-]{85}[AQgw])(?![\w-])/;

function encodeLicenseMessage(businessId: string): Uint8Array {
  return new TextEncoder().encode(`inventory-cash-register:pro:${businessId}`);
}

/** Returns the key within text, which may be the key alone, its deep link or a whole pasted message. */
export function extractLicenseKey(text: string): string | null {
  return LICENSE_KEY_PATTERN.exec(text)?.[1] ?? null;
}

export function signLicenseKey(businessId: string, privateKeyHex: string): string {
  return base64urlnopad.encode(ed25519.sign(encodeLicenseMessage(businessId), hex.decode(privateKeyHex)));
}

export function verifyLicenseKey(licenseKey: string, businessId: string, publicKeyHex: string): boolean {
  if (extractLicenseKey(licenseKey) !== licenseKey) return false;
  return ed25519.verify(
    base64urlnopad.decode(licenseKey),
    encodeLicenseMessage(businessId),
    hex.decode(publicKeyHex),
  );
}
