export type LicenseErrorCode = 'storeUnavailable' | 'licenseKeyInvalid';
