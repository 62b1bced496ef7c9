import type { FeatureScreens } from '@/components/navigation/Routes';

import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';

export const customersScreens: FeatureScreens = {
  insideTabs: { Customers: CustomersScreen, CustomerDetail: CustomerDetailScreen },
  aboveTabs: { CustomerForm: CustomerFormScreen },
};
