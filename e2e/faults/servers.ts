import { Backend } from '../support/backend';
import { startServerProcess } from '../support/serverProcess';
import { runLine } from '../../scripts/lib/commands';
import { startCluster } from '../../scripts/lib/postgres';

export type DatabaseKind = 'embedded' | 'postgres';

/** Builds the server and runs it as a process of its own on a throwaway database. */
export async function startBackend(kind: DatabaseKind): Promise<{ backend: Backend; stop: () => Promise<void> }> {
  await runLine('npm run --silent build -- server');
  const cluster = kind === 'postgres' ? await startCluster() : undefined;
  const server = await startServerProcess(cluster && { DATABASE_URL: cluster.url });
  const backend = new Backend(server);
  await backend.reset();
  return { backend, stop: () => server.stop().then(cluster?.remove) };
}
