export const BYTES_PER_MEGABYTE = 1_000_000;

/** jszip holds the whole compressed archive in memory. */
export const MAXIMUM_ARCHIVE_MEGABYTES = 200;
export const MAXIMUM_INFLATED_MEGABYTES = 2000;
export const MAXIMUM_MANIFEST_BYTE_COUNT = BYTES_PER_MEGABYTE;

/** jszip cannot stream a file's content on Hermes, so past this size a table continues in another file. */
export const TABLE_FILE_SPLIT_BYTE_COUNT = 16 * BYTES_PER_MEGABYTE;
export const MAXIMUM_TABLE_FILE_BYTE_COUNT = 2 * TABLE_FILE_SPLIT_BYTE_COUNT;

export const MAXIMUM_TIMESTAMP = Date.UTC(9999, 11, 31);
