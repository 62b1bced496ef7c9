import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SecureStorage } from '@/platform/SecureStorage';

/** One file per key, replaced atomically like a keychain item. */
export function createNodeSecureStorage(dataDirectory: string): SecureStorage {
  const getItemPath = (key: string) => path.join(dataDirectory, `${key}.secure`);
  return {
    getItem: async (key) => (existsSync(getItemPath(key)) ? readFileSync(getItemPath(key), 'utf8') : null),
    async setItem(key, value) {
      writeFileSync(`${getItemPath(key)}.partial`, value);
      renameSync(`${getItemPath(key)}.partial`, getItemPath(key));
    },
  };
}
