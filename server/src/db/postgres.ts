import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const MOST_PREPARED_STATEMENTS = 500;

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/** Sums and counts are read as numbers, and times as ISO strings. */
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());

export interface Connections {
  pool: pg.Pool;
  /** Closes the pool, and the database too if it is embedded. */
  end: () => Promise<void>;
}

export function openPgPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 0,
    keepAlive: true,
    pipeline: true,
    types,
    ...config,
  });
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  // The pool listens to idle clients only. Without this, losing one that is in use would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

const statementNames = new Map<string, string>();

/** Names each statement that has parameters, so that a connection parses and plans it once. */
export function prepared(text: string, values: unknown[]): pg.QueryConfig {
  if (values.length > 0 && !statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return { name: statementNames.get(text), text, values };
}

/** The pool as Kysely takes it. */
export function withPreparedStatements({ pool, end }: Connections): PostgresPool {
  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => client.query(prepared(text, values));
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end,
  };
}
