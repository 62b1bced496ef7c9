import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';

import { getLaunchOptions } from './launchOptions';

/** Runs task on a page with a new temporary profile. In an incognito context, SQLite's storage is far slower. */
export async function withBrowserPage(
  options: BrowserContextOptions,
  task: (page: Page) => Promise<void>,
): Promise<void> {
  const context = await chromium.launchPersistentContext('', { ...getLaunchOptions(), ...options });
  try {
    await task(context.pages()[0] ?? (await context.newPage()));
  } finally {
    await context.close();
  }
}
