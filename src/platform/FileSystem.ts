export interface DirectoryEntry {
  uri: string;
  name: string;
}

export interface ReadableFile {
  byteCount: number;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

/** Directories outside the app, whose files survive an uninstall. */
export interface ExternalStorage {
  /** Returns null when the user cancels. */
  pickDirectory: () => Promise<DirectoryEntry | null>;
  /** Copies a file under its own name, replacing a file of that name. */
  copyFile: (fileUri: string, directoryUri: string) => Promise<void>;
  listEntries: (directoryUri: string) => Promise<DirectoryEntry[]>;
}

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
  /** For files too large for readFile. The result holds no resource and needs no closing. */
  openFile: (uri: string) => Promise<ReadableFile>;
  deleteFile: (uri: string) => Promise<void>;
  getFreeByteCount: () => Promise<number>;
  /** Null on iOS, where a picked directory stays writable only until the app exits. */
  externalStorage: ExternalStorage | null;
}
