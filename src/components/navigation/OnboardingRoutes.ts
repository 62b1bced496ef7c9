import type { PickedFile } from '@/platform/DocumentPicker';

export type OnboardingRoutes = {
  Welcome: undefined;
  /** importFile is a product list to import once the business exists. */
  CreateBusiness: { importFile: PickedFile } | undefined;
};
