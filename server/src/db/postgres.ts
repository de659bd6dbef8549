import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { VALUE_PARSERS } from './parsers';

const MOST_PREPARED_STATEMENTS = 500;

export function openPgPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(VALUE_PARSERS)) types.setTypeParser(Number(type), parse);
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, keepAlive: true, types, ...config });
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  // The pool listens to idle clients only. Without this, losing one that is in use would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Names each statement that has parameters, so that a connection parses and plans it once. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  function wrap(client: pg.PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: values.length > 0 ? nameOf(text) : undefined, text, values });
    const wrapper = { query, release: (discard?: boolean) => client.release(discard) } as unknown as PostgresPoolClient;
    wrappers.set(client, wrapper);
    return wrapper;
  }

  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      return wrappers.get(client) ?? wrap(client);
    },
    end: () => pool.end(),
  };
}
