import { DomainError } from '@/domain/errors/DomainError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAXIMUM_FILE_MEGABYTES = 50;

export const MAXIMUM_FILE_BYTE_COUNT = MAXIMUM_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAXIMUM_INFLATED_BYTE_COUNT = 2 * MAXIMUM_FILE_BYTE_COUNT;

/** Excludes the header and blank rows. */
const MAXIMUM_DATA_ROW_COUNT = 100_000;

/** Excel's own limit. It bounds the memory that blank rows take. */
const MAXIMUM_TOTAL_ROW_COUNT = 2 ** 20;

export function createFileSizeError(): DomainError {
  return new DomainError('importFileTooLarge', { limit: MAXIMUM_FILE_MEGABYTES });
}

export function requireRowCountsWithinLimits(nonBlankRowCount: number, totalRowCount: number): void {
  if (nonBlankRowCount - 1 > MAXIMUM_DATA_ROW_COUNT || totalRowCount > MAXIMUM_TOTAL_ROW_COUNT) {
    throw new DomainError('importTooManyRows', { limit: MAXIMUM_DATA_ROW_COUNT });
  }
}
