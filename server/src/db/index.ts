import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';

import { describeError, SetupError } from '../errors';
import type { DatabaseSettings } from '../settings';
import { migrate } from './migrations';
import { openPgPool, withPreparedStatements } from './postgres';
import type { Db, Tables } from './tables';

async function openPool(settings: DatabaseSettings, log: Logger, snapshot?: Blob): Promise<PostgresPool> {
  if (settings.databaseUrl) {
    const config = { connectionString: settings.databaseUrl, max: settings.databasePoolSize, idleTimeoutMillis: 0 };
    return withPreparedStatements(openPgPool(config, log));
  }
  const { openEmbeddedPool } = await import('./embedded');
  return openEmbeddedPool(settings.dataDir, snapshot);
}

export function connectKysely(pool: PostgresPool): Db {
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}

/** Opens and migrates the database. An in-memory one can start from a snapshot. */
export async function openDatabase(settings: DatabaseSettings, log: Logger, snapshot?: Blob): Promise<Db> {
  const db = connectKysely(await openPool(settings, log, snapshot));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(`The database at ${setting} can't be used: ${describeError(error)}`);
  }
}
