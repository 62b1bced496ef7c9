export interface SqliteConnection {
  /** Runs one statement and returns its rows. parameters are strings, numbers or null. */
  query: (statement: string, parameters: readonly unknown[]) => Promise<unknown[]>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}

/** Every file name is relative to the app's database directory. */
export interface SqliteDriver {
  /** Opens a new connection to fileName, creating the file if it does not exist. */
  open: (fileName: string) => Promise<SqliteConnection>;
  /** Returns the path by which an SQL statement refers to fileName. */
  getFilePath: (fileName: string) => string;
  /** Includes the `-wal` and `-shm` files. */
  listFileNames: () => Promise<string[]>;
  /** Atomic. newFileName must not exist. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}
