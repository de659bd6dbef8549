import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

import type { Context } from '../context';
import { openPgPool } from '../db/postgres';

/** Joins the other servers on this PostgreSQL. Gives the function that leaves them, once the sockets are closed. */
export async function joinPeers(
  { realtime, sessions, log }: Context,
  databaseUrl: string,
): Promise<() => Promise<void>> {
  // One connection listens and one publishes, which keeps events in order.
  const pool = openPgPool({ connectionString: databaseUrl, max: 2 }, log);
  const clients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => clients.add(client));
  pool.on('release', (_error, client) => clients.delete(client));
  pool.on('connect', (client) => {
    // Sign-outs went unheard for as long as there was no connection.
    sessions.forgetAll();
    // The adapter replaces a listener that has died, but never gives its place in the pool back.
    client.once('end', () => {
      if (clients.has(client) && client.listenerCount('notification') > 0) client.release(true);
    });
  });

  const errorHandler = (error: Error): void => log.warn({ err: error }, "couldn't reach the other servers");
  const adapter = createAdapter(pool, { errorHandler });
  realtime.io.adapter(adapter);
  // The adapter listens in the background. Give it time, or the first events from other servers would be missed.
  await pool.query('select pg_sleep(0.05)');
  realtime.listenToPeers();
  return () => pool.end();
}
