import { MIGRATIONS } from './migrations';
import { StoreFailure, throwStoreFailure } from './storeFailure';
import { takeTurns } from './turns';

export type SqlValue = string | number | Uint8Array | null;
export type Statement = [sql: string, ...params: SqlValue[]];

/** The part of an expo-sqlite connection that the store uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Result>(sql: string, params: SqlValue[]) => Promise<Result[]>;
}

/** Both methods run in the order of their calls, and reject with a `StoreFailure`. */
export interface Database {
  read: <Result>(...statement: Statement) => Promise<Result[]>;
  /** Commits all of the statements or none. */
  write: (...statements: Statement[]) => Promise<void>;
}

async function transact(connection: SqlConnection, work: () => Promise<void>): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new StoreFailure('unavailable', 'The store was written by a newer app.');
  if (version === migrations.length) return;
  const script = `${migrations.slice(version).join('\n')}\nPRAGMA user_version = ${migrations.length};`;
  await transact(connection, () => connection.execAsync(script));
}

export async function openDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  // A commit must outlast a dead battery, and an erased patient must not linger in a free page.
  await connection.execAsync('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;');
  await migrate(connection, migrations);

  const inTurn = takeTurns();
  async function run(statements: Statement[]): Promise<void> {
    for (const [sql, ...params] of statements) await connection.runAsync(sql, params);
  }
  return {
    read: <Result>(...[sql, ...params]: Statement) =>
      inTurn(() => connection.getAllAsync<Result>(sql, params)).catch(throwStoreFailure),
    write: (...statements) =>
      inTurn(() => (statements.length > 1 ? transact(connection, () => run(statements)) : run(statements))).catch(
        throwStoreFailure,
      ),
  };
}
