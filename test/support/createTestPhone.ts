import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openServiceContext } from '@/services/session/openServiceContext';

import { createFakeDependencies } from './createFakeDependencies';
import { createTestBusiness, type TestBusinessOptions } from './createTestContext';

const dataDirectories: string[] = [];

afterAll(() => {
  for (const dataDirectory of dataDirectories) rmSync(dataDirectory, { recursive: true, force: true });
});

export type TestPhone = Awaited<ReturnType<typeof createEmptyPhone>>;

/** Returns a new installation on a database file, with a context for arranging and checking its data. */
export async function createEmptyPhone() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'cash-register-test-'));
  dataDirectories.push(dataDirectory);
  const dependencies = createFakeDependencies(dataDirectory);
  const context = { ...(await openServiceContext(dependencies)), clock: dependencies.clock };
  return { dataDirectory, dependencies, context };
}

export async function createTestPhone(options: TestBusinessOptions = {}) {
  const phone = await createEmptyPhone();
  await createTestBusiness(phone.context, options);
  return phone;
}
