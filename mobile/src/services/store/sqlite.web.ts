import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';

/** A browser has no SQLCipher and nowhere to hide a key: the store is as private as the browser's profile. */
export async function connectSqlite(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync('store.db');
  // The browser's file system has no shared memory, so its write-ahead log needs the exclusive lock.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;');
  return connection;
}
