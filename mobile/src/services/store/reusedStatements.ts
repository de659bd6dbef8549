import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection } from './database';

/** expo-sqlite's `runAsync` makes three trips to SQLite's thread. A statement that stays prepared needs one. */
export function withReusedStatements(database: SQLiteDatabase): SqlConnection {
  const prepared = new Map<string, SQLiteStatement>();
  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql, params) => database.getAllAsync(sql, params),
    runAsync: async (sql, params) => {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      return statement.executeAsync(params);
    },
  };
}
