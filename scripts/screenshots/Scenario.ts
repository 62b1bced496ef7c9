import type { PreviewApp } from '../browser/PreviewApp';

/** A walk through one feature, starting from a new installation. */
export interface Scenario {
  name: string;
  /** `none` starts at Welcome, `empty` with a new business, and `demo` with the demo shop. */
  shop: 'none' | 'empty' | 'demo';
  run: (app: PreviewApp, captureScreen: (stateName: string) => Promise<void>) => Promise<void>;
}
