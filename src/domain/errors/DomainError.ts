import type { AlertsErrorCode } from './AlertsErrorCode';
import type { BackupErrorCode } from './BackupErrorCode';
import type { CommonErrorCode } from './CommonErrorCode';
import type { CustomersErrorCode } from './CustomersErrorCode';
import type { ImportExportErrorCode } from './ImportExportErrorCode';
import type { LicenseErrorCode } from './LicenseErrorCode';
import type { PurchasingErrorCode } from './PurchasingErrorCode';
import type { ReportsErrorCode } from './ReportsErrorCode';
import type { SalesErrorCode } from './SalesErrorCode';
import type { SellErrorCode } from './SellErrorCode';
import type { SettingsErrorCode } from './SettingsErrorCode';
import type { StockErrorCode } from './StockErrorCode';
import type { SyncErrorCode } from './SyncErrorCode';
import type { TransferErrorCode } from './TransferErrorCode';

export type DomainErrorCode =
  | AlertsErrorCode
  | BackupErrorCode
  | CommonErrorCode
  | CustomersErrorCode
  | ImportExportErrorCode
  | LicenseErrorCode
  | PurchasingErrorCode
  | ReportsErrorCode
  | SalesErrorCode
  | SellErrorCode
  | SettingsErrorCode
  | StockErrorCode
  | SyncErrorCode
  | TransferErrorCode;

/** An expected refusal. The UI translates code with parameters, and a form shows it at `parameters.field`. */
export class DomainError extends Error {
  readonly code: DomainErrorCode;
  readonly parameters: Record<string, string | number>;

  constructor(code: DomainErrorCode, parameters: Record<string, string | number> = {}) {
    super(`${code}: ${JSON.stringify(parameters)}`);
    this.name = 'DomainError';
    this.code = code;
    this.parameters = parameters;
  }
}

export function hasErrorCode(error: unknown, code: DomainErrorCode): error is DomainError {
  return error instanceof DomainError && error.code === code;
}
