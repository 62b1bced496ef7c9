import type { FeatureScreens } from '@/components/navigation/Routes';

import { SupplierDetailScreen } from './SupplierDetailScreen';
import { SupplierFormScreen } from './SupplierFormScreen';
import { SuppliersScreen } from './SuppliersScreen';

export const suppliersScreens: FeatureScreens = {
  insideTabs: { Suppliers: SuppliersScreen, SupplierDetail: SupplierDetailScreen },
  aboveTabs: { SupplierForm: SupplierFormScreen },
};
