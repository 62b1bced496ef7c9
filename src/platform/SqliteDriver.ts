export interface SqliteConnection {
  /** Runs one statement and returns its rows. parameters are strings, numbers or null. */
  query: (statement: string, parameters: readonly unknown[]) => Promise<unknown[]>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  /** Opens fileName in the app's database directory, creating it if it does not exist. */
  open: (fileName: string) => Promise<SqliteConnection>;
}
