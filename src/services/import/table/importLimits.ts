import { DomainError } from '@/domain/errors/DomainError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAXIMUM_FILE_MEGABYTES = 50;

export const MAXIMUM_FILE_BYTE_COUNT = MAXIMUM_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAXIMUM_INFLATED_BYTE_COUNT = 2 * MAXIMUM_FILE_BYTE_COUNT;

/** Excludes the header and blank rows. */
export const MAXIMUM_ROW_COUNT = 100_000;

export function createFileSizeError(): DomainError {
  return new DomainError('importFileTooLarge', { limit: MAXIMUM_FILE_MEGABYTES });
}

export function createRowCountError(): DomainError {
  return new DomainError('importTooManyRows', { limit: MAXIMUM_ROW_COUNT });
}
