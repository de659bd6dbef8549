import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Backend } from '../support/backend';
import { startServerProcess } from '../support/serverProcess';
import { runLine } from '../../scripts/lib/commands';
import { startCluster } from '../../scripts/lib/postgres';

export type DatabaseKind = 'embedded' | 'postgres';

async function makeDatabase(
  kind: DatabaseKind,
): Promise<[settings: Record<string, string>, remove: () => Promise<void>]> {
  if (kind === 'postgres') {
    const cluster = await startCluster();
    return [{ DATABASE_URL: cluster.url }, cluster.remove];
  }
  const folder = await mkdtemp(join(tmpdir(), 'home-nursing-faults-'));
  return [{ DATA_DIR: join(folder, 'data') }, () => rm(folder, { recursive: true })];
}

/** Builds the server and runs it as a process of its own on a throwaway database. */
export async function startBackend(kind: DatabaseKind): Promise<{ backend: Backend; stop: () => Promise<void> }> {
  await runLine('npm run --silent build -- server');
  const [settings, remove] = await makeDatabase(kind);
  const server = await startServerProcess(settings);
  const backend = new Backend(server);
  await backend.reset();
  return { backend, stop: () => server.stop().then(remove) };
}
