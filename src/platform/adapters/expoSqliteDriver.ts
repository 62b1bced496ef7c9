import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqliteDriver } from '../SqliteDriver';

export const expoSqliteDriver: SqliteDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      query: (statement, parameters) => database.getAllAsync(statement, parameters as SQLiteBindValue[]),
      isInTransaction: () => database.isInTransactionAsync(),
      close: () => database.closeAsync(),
    };
  },
};
