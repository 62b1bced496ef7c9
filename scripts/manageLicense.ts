import { readFileSync, writeFileSync } from 'node:fs';

import { ed25519 } from '@noble/curves/ed25519.js';
import { hex } from '@scure/base';
import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { signLicenseKey } from '@/domain/licenseKey';

import appConfig from '../app.json';

const USAGE = `Usage:
  npm run license -- generate PRIVATE_KEY_FILE
  npm run license -- sign PRIVATE_KEY_FILE BUSINESS_ID   (BUSINESS_ID is a UUID)`;

function generateKeyPair(privateKeyPath: string) {
  const { secretKey, publicKey } = ed25519.keygen();
  // The wx flag refuses to overwrite a key, which would invalidate every license signed with it.
  writeFileSync(privateKeyPath, hex.encode(secretKey), { flag: 'wx', mode: 0o600 });
  console.log(`Set "publicKey" in publisher.json to: ${hex.encode(publicKey)}`);
}

function printLicenseKey(privateKeyPath: string, businessId: string) {
  const licenseKey = signLicenseKey(businessId.toLowerCase(), readFileSync(privateKeyPath, 'utf8').trim());
  console.log(`Key:  ${licenseKey}\nLink: ${appConfig.expo.scheme}://license?key=${licenseKey}`);
}

const [command, privateKeyPath, businessId] = process.argv.slice(2);
if (command === 'generate' && privateKeyPath) {
  generateKeyPair(privateKeyPath);
} else if (command === 'sign' && privateKeyPath && v.is(idSchema, businessId)) {
  printLicenseKey(privateKeyPath, businessId);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
