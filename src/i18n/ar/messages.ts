import { alerts } from './alerts';
import { backup } from './backup';
import { common } from './common';
import { customers } from './customers';
import { importExport } from './importExport';
import { license } from './license';
import { purchasing } from './purchasing';
import { reports } from './reports';
import { sales } from './sales';
import { sell } from './sell';
import { settings } from './settings';
import { shift } from './shift';
import { stock } from './stock';
import { sync } from './sync';
import { transfer } from './transfer';

export const messages = {
  alerts,
  backup,
  common,
  customers,
  importExport,
  license,
  purchasing,
  reports,
  sales,
  sell,
  settings,
  shift,
  stock,
  sync,
  transfer,
  errors: {
    ...alerts.errors,
    ...backup.errors,
    ...common.errors,
    ...customers.errors,
    ...importExport.errors,
    ...license.errors,
    ...purchasing.errors,
    ...reports.errors,
    ...sales.errors,
    ...sell.errors,
    ...settings.errors,
    ...shift.errors,
    ...stock.errors,
    ...sync.errors,
    ...transfer.errors,
  },
};
