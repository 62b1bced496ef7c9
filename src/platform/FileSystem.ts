export interface FileSystem {
  /**
   * Writes chunks to fileName in the cache directory and returns its URI. An existing file is replaced
   * only after the last chunk. If chunks throws, no partial file remains.
   */
  writeCacheFile: (
    fileName: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  ) => Promise<string>;
  readFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
}
