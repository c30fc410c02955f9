import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/sql';

export async function connectToSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('lotmark.db');
  return {
    script: (statements) => sqlite.execAsync(statements),
    run: async (statement, args = []) => void (await sqlite.runAsync(statement, args)),
    rows: (query, args = []) => sqlite.getAllAsync(query, args),
    close: () => sqlite.closeAsync(),
  };
}
