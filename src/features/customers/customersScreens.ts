import type { FeatureScreens } from '@/components/navigation/Routes';

import { CustomersScreen } from './CustomersScreen';

export const customersScreens: FeatureScreens = { insideTabs: { Customers: CustomersScreen }, aboveTabs: {} };
