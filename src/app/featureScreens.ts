import { alertsScreens } from '@/features/alerts/alertsScreens';
import { backupScreens } from '@/features/backup/backupScreens';
import { customersScreens } from '@/features/customers/customersScreens';
import { importExportScreens } from '@/features/importExport/importExportScreens';
import { purchasingScreens } from '@/features/purchasing/purchasingScreens';
import { reportsScreens } from '@/features/reports/reportsScreens';
import { salesScreens } from '@/features/sales/salesScreens';
import { sellScreens } from '@/features/sell/sellScreens';
import { settingsScreens } from '@/features/settings/settingsScreens';
import { shiftScreens } from '@/features/shift/shiftScreens';
import { stockScreens } from '@/features/stock/stockScreens';
import { suppliersScreens } from '@/features/suppliers/suppliersScreens';
import { syncScreens } from '@/features/sync/syncScreens';
import { transferScreens } from '@/features/transfer/transferScreens';

export const FEATURE_SCREENS = [
  alertsScreens,
  backupScreens,
  customersScreens,
  importExportScreens,
  purchasingScreens,
  reportsScreens,
  salesScreens,
  sellScreens,
  settingsScreens,
  shiftScreens,
  stockScreens,
  suppliersScreens,
  syncScreens,
  transferScreens,
];
