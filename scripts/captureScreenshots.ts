import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit/function';

import { PreviewApp } from './browser/PreviewApp';
import { startPreviewServer } from './browser/startPreviewServer';
import { withBrowserPage } from './browser/withBrowserPage';
import type { Scenario } from './screenshots/Scenario';
import { VARIANTS, type Variant } from './screenshots/variants';

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--scenarios PATTERN] [--variants en,dark,ar,tr,es,tablet]';
const SCENARIO_DIRECTORY = path.join(__dirname, 'screenshots/scenarios');
const RENDER_DELAY_MS = 450;
const BUSY_TIMEOUT_MS = 2000;

async function loadScenarios(): Promise<Scenario[]> {
  const moduleUrls = readdirSync(SCENARIO_DIRECTORY).map(
    (fileName) => pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href,
  );
  const modules = await Promise.all(
    moduleUrls.map((url) => import(url) as Promise<{ scenarios: Scenario[] }>),
  );
  return modules.flatMap((module) => module.scenarios);
}

interface CaptureTarget {
  page: Page;
  previewUrl: string;
  outputDirectory: string;
}

async function runScenario(
  scenario: Scenario,
  variant: Variant,
  { page, previewUrl, outputDirectory }: CaptureTarget,
) {
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.message}`));

  async function captureScreen(stateName: string) {
    // A state that shows progress stays busy, so the timeout is expected there.
    await page
      .locator('[aria-busy=true]')
      .first()
      .waitFor({ state: 'detached', timeout: BUSY_TIMEOUT_MS })
      .catch(noop);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(outputDirectory, variant.name, `${scenario.name}-${stateName}.png`),
    });
  }

  try {
    const app = new PreviewApp(page, variant.language);
    await app.open(previewUrl);
    if (scenario.shop !== 'none') await app.loadDemoShop({ hasHistory: scenario.shop === 'demo' });
    await scenario.run(app, captureScreen);
    console.log(`Captured: scenario=${scenario.name}, variant=${variant.name}`);
  } catch (error) {
    console.error(`Failed: scenario=${scenario.name}, variant=${variant.name}`, error);
    await captureScreen('failure');
    process.exitCode = 1;
  }
}

async function captureScreenshots() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { scenarios: { type: 'string', default: '' }, variants: { type: 'string' } },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error(USAGE);
  const scenarios = (await loadScenarios()).filter((scenario) =>
    new RegExp(values.scenarios).test(scenario.name),
  );
  const variants = VARIANTS.filter((variant) => values.variants?.split(',').includes(variant.name) ?? true);

  const server = await startPreviewServer(['--no-dev']);
  try {
    for (const variant of variants) {
      const { locale, colorScheme, viewport } = variant;
      const options = {
        locale,
        colorScheme,
        viewport,
        deviceScaleFactor: 1.5,
        reducedMotion: 'reduce',
      } as const;
      for (const scenario of scenarios) {
        await withBrowserPage(options, (page) =>
          runScenario(scenario, variant, { page, previewUrl: server.url, outputDirectory }),
        );
      }
    }
  } finally {
    server.stop();
  }
}

void captureScreenshots();
