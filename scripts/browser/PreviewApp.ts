import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit/string';

import type { TabName } from '@/components/navigation/Routes';
import type { BarcodeFormat } from '@/domain/barcode';
import { getCalendarDate } from '@/domain/calendarDate';
import type { Language } from '@/domain/language';
import { createLocalization, type Localization } from '@/i18n/createLocalization';
import { DEMO_CURRENCIES, selectDemoName } from '@dev/demo/demoCatalog';
import type { DemoShopOptions } from '@dev/DevControls';

const BUNDLING_TIMEOUT_MS = 600_000;
const STARTUP_TIMEOUT_MS = 60_000;

type Role = Parameters<Page['getByRole']>[0];

/** A string matches a whole accessibility label, or its first part before a comma or a count. */
type Label = string | RegExp;

/** Drives the browser preview by role and translated label. */
export class PreviewApp {
  readonly page: Page;
  readonly language: Language;
  readonly t: Localization['t'];

  constructor(page: Page, language: Language) {
    this.page = page;
    this.language = language;
    const region = { decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true };
    this.t = createLocalization({
      language,
      currencyCode: DEMO_CURRENCIES[language],
      region,
      currentDate: getCalendarDate(Date.now(), 0),
    }).t;
  }

  async open(url: string): Promise<void> {
    await this.page.goto(url, { timeout: BUNDLING_TIMEOUT_MS });
    await this.waitUntilStarted();
  }

  /** Returns to the first screen with the same data. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => {
      devControls?.restartApp();
      globalThis.devControls = undefined;
    });
    await this.waitUntilStarted();
  }

  async loadDemoShop(overrides: Partial<DemoShopOptions> = {}): Promise<void> {
    const options = {
      language: this.language,
      currencyCode: DEMO_CURRENCIES[this.language],
      hasHistory: true,
      ...overrides,
    };
    await this.page.evaluate((demoOptions) => devControls?.loadDemoShop(demoOptions), options);
  }

  async setLocalValue(key: string, value: unknown): Promise<void> {
    await this.page.evaluate((entry) => devControls?.setLocalValue(entry.key, entry.value), { key, value });
  }

  /** names is `English|Turkish|Spanish|Arabic`. */
  selectName(names: string): string {
    return selectDemoName(names, this.language);
  }

  /** Returns the last match, which is the topmost one when a sheet covers a screen. */
  getControl(role: Role, label: Label): Locator {
    const name = typeof label === 'string' ? new RegExp(`^${escapeRegExp(label)}($|,| \\u2066?\\d)`) : label;
    return this.page.getByRole(role, { name }).last();
  }

  pressButton(label: Label): Promise<void> {
    return this.getControl('button', label).click();
  }

  selectOption(label: Label): Promise<void> {
    return this.getControl('radio', label).click();
  }

  openTab(tabName: TabName): Promise<void> {
    return this.getControl('tab', this.t(`common.tabs.${tabName}`)).click();
  }

  typeText(label: Label, text: string): Promise<void> {
    return this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  async typeOnKeypad(decimalText: string): Promise<void> {
    for (const character of decimalText) {
      await this.pressButton(
        character === '.' ? this.t('common.decimalSeparator') : new RegExp(`^${character}$`),
      );
    }
  }

  async fillNumberField(label: Label, decimalText: string): Promise<void> {
    await this.pressButton(label);
    await this.typeOnKeypad(decimalText);
    await this.pressButton(this.t('common.done'));
  }

  async scanCode(data: string, format: BarcodeFormat = 'ean13'): Promise<void> {
    await this.getControl('img', this.t('common.scanner.camera')).waitFor();
    await this.page.evaluate(
      (read) => devControls?.dependencies.barcodeScanner.simulateScan(read.data, read.format),
      { data, format },
    );
  }

  /** Answers the file dialog that openPicker opens. */
  async pickFile(file: { name: string; buffer: Buffer }, openPicker: () => Promise<void>): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => globalThis.devControls, null, { timeout: STARTUP_TIMEOUT_MS });
  }
}
