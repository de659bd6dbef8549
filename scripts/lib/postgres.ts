import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { chown, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { findOnPath, installDebianPackages, isRoot, run } from './commands';
import { freePort } from './ports';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65534, gid: 65534 };

export interface PostgresCluster {
  url: string;
  restart: () => Promise<void>;
  /** Stops the cluster and deletes its data. */
  remove: () => Promise<void>;
}

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const candidates = [findOnPath('initdb'), ...versions.map((name) => join(DEBIAN_VERSIONS, name, 'bin/initdb'))];
  const initdb = candidates.find((path) => path && existsSync(path));
  return initdb && dirname(initdb);
}

/** Gives the folder of PostgreSQL's programs, installing them first if need be. */
export async function installPostgres(): Promise<string> {
  if (!findPrograms()) await installDebianPackages('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error("PostgreSQL's initdb is not on PATH.");
  return programs;
}

/** Starts a throwaway cluster on a free loopback port, with `settings` over PostgreSQL's defaults. */
export async function startCluster(settings: Record<string, string> = {}): Promise<PostgresCluster> {
  const programs = await installPostgres();
  const folder = await mkdtemp(join(tmpdir(), 'home-nursing-postgres-'));
  if (isRoot) await chown(folder, NOBODY.uid, NOBODY.gid);
  const options = { cwd: folder, env: { PGDATA: join(folder, 'data'), LC_ALL: 'C' }, ...(isRoot && NOBODY) };
  const control = async (...args: string[]): Promise<void> => {
    await run(join(programs, 'pg_ctl'), ['--wait', '--log=log', '--mode=fast', ...args], options);
  };

  const port = await freePort();
  const flags = Object.entries({ listen_addresses: '127.0.0.1', port, unix_socket_directories: "''", ...settings });
  await run(join(programs, 'initdb'), ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'], options);
  await control('start', '-o', flags.map(([name, value]) => `-c ${name}=${value}`).join(' '));

  function removeNow(): void {
    spawnSync(join(programs, 'pg_ctl'), ['stop', '--wait', '--mode=fast'], options);
    rmSync(folder, { recursive: true });
  }
  // The cluster is a daemon, which would outlive this process.
  process.once('exit', removeNow);

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    remove: async () => {
      process.off('exit', removeNow);
      removeNow();
    },
  };
}
