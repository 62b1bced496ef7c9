export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAXIMUM_ARCHIVE_MEGABYTES = 1000;
export const MAXIMUM_ARCHIVE_BYTE_COUNT = MAXIMUM_ARCHIVE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAXIMUM_INFLATED_MEGABYTES = 4000;
export const MAXIMUM_ENTRY_BYTE_COUNT = 16 * BYTES_PER_MEGABYTE;

/**
 * Past this size a table continues in another file. On Hermes, jszip cannot stream a file's content, and
 * it loads a file in one synchronous step, which this size keeps under 100 ms.
 */
export const TABLE_FILE_SPLIT_BYTE_COUNT = 1_000_000;

export const MAXIMUM_TIMESTAMP = Date.UTC(9999, 11, 31);
