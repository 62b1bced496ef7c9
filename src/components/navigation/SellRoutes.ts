import type { ScaleLabelLayout } from '@/domain/scaleLabel';

export type SellRoutes = {
  Sell: undefined;
  Payment: undefined;
  ScaleLabelSettings: undefined;
  /** A layoutIndex equal to layouts.length adds a layout. */
  ScaleLabelForm: { layouts: ScaleLabelLayout[]; layoutIndex: number };
};
