import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import { prepared } from './postgres';

/** A group holds many locks, so it gives way long before it could deadlock, or stall the rest behind one statement. */
const BEGIN = "begin; set local lock_timeout = '50ms'";

interface Waiting {
  query: pg.QueryConfig;
  settle: (result: pg.QueryResult | Promise<pg.QueryResult>) => void;
}

/** One write to the socket. The queries run in order, and all have ended when this does. */
async function sendAll(pool: pg.Pool, queries: pg.QueryConfig[]): Promise<pg.QueryResult[]> {
  const client = await pool.connect();
  client.connection.stream.cork();
  const sent = queries.map((query) => client.query(query));
  client.connection.stream.uncork();
  await Promise.allSettled(sent);
  client.release();
  return Promise.all(sent);
}

async function commitAlone(pool: pg.Pool, query: pg.QueryConfig): Promise<pg.QueryResult> {
  return (await sendAll(pool, [query]))[0]!;
}

/** All or none: after a failure, the commit rolls back. */
async function commitTogether(pool: pg.Pool, group: Waiting[]): Promise<pg.QueryResult[]> {
  return (await sendAll(pool, [{ text: BEGIN }, ...group.map(({ query }) => query), { text: 'commit' }])).slice(1);
}

/**
 * Statements that arrive in one turn of the event loop share a round trip and a commit, and none is answered before
 * that commit. If one fails, each runs again alone. So each must be a whole write by itself, and safe to repeat.
 */
export function withSharedCommits(pool: pg.Pool): PostgresPool {
  const waiting: Waiting[] = [];

  async function sendWaiting(): Promise<void> {
    const group = waiting.splice(0);
    const results = group.length > 1 ? await commitTogether(pool, group).catch(() => []) : [];
    group.forEach(({ query, settle }, index) => settle(results[index] ?? commitAlone(pool, query)));
  }

  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    return new Promise((settle) => {
      if (waiting.push({ query: prepared(text, values), settle }) === 1) setImmediate(sendWaiting);
    });
  }

  const client = { query, release: () => {} } as unknown as PostgresPoolClient;
  return { connect: async () => client, end: async () => {} };
}
