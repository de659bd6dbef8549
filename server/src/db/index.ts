import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';

import { describeError, SetupError } from '../errors';
import type { DatabaseSettings } from '../settings';
import { migrate } from './migrations';
import { openPgPool, withPreparedStatements, type Connections } from './postgres';
import { withSharedCommits } from './sharedCommits';
import type { Db, Tables } from './tables';

export interface Database {
  /** Destroying it closes the database. */
  db: Db;
  /** For the busiest one-statement writes, which then share their commits. It takes no transactions. */
  sharedCommits: Db;
}

async function connect(settings: DatabaseSettings, log: Logger, snapshot?: Blob): Promise<Connections> {
  if (!settings.databaseUrl) return (await import('./embedded')).openEmbedded(settings.dataDir, log, snapshot);
  const pool = openPgPool({ connectionString: settings.databaseUrl, max: settings.databasePoolSize }, log);
  return { pool, end: () => pool.end() };
}

export function connectKysely(pool: PostgresPool): Db {
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}

/** Opens and migrates the database. An in-memory one can start from a snapshot. */
export async function openDatabase(settings: DatabaseSettings, log: Logger, snapshot?: Blob): Promise<Database> {
  const connections = await connect(settings, log, snapshot);
  const db = connectKysely(withPreparedStatements(connections));
  try {
    await migrate(db);
    return { db, sharedCommits: connectKysely(withSharedCommits(connections.pool)) };
  } catch (error) {
    await db.destroy();
    const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(`The database at ${setting} can't be used: ${describeError(error)}`);
  }
}
