import type Sqlite from 'better-sqlite3';

import type { SqlConnection } from '@/src/services/store/database';

/** expo-sqlite's interface over better-sqlite3. */
export function connectionTo(sqlite: Sqlite.Database): SqlConnection {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(...params),
    getAllAsync: async <Result>(sql: string, params: unknown[]) => sqlite.prepare(sql).all(...params) as Result[],
  };
}
