export type LicenseErrorCode = never;
