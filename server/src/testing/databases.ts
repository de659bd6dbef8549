import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import pg from 'pg';

import { connectKysely } from '../db';
import { connectTo, startPglite } from '../db/embedded';
import { migrate, MIGRATIONS } from '../db/migrations';
import { withPreparedStatements } from '../db/postgres';
import { createLog } from '../log';
import { digestOf, newId } from '../secrets';

/** Set by the Vitest project that runs the server's tests on PostgreSQL. */
export const ON_POSTGRES = process.env.TEST_DATABASE === 'postgres';

const CACHE = join(import.meta.dirname, '../../../node_modules/.cache/home-nursing');

/** A migrated embedded database. Loading it takes a fraction of the time that creating one does. */
export async function migratedSnapshot(): Promise<Blob> {
  const { dependencies } = createRequire(import.meta.url)('../../package.json');
  const file = join(CACHE, `${digestOf(JSON.stringify([MIGRATIONS, dependencies]))}.tar`);
  if (!existsSync(file)) {
    const pglite = await startPglite();
    const db = connectKysely(withPreparedStatements(connectTo(pglite, createLog('silent'))));
    await migrate(db);
    await pglite.exec('checkpoint');
    const draft = `${file}.${newId()}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, file);
    await db.destroy();
  }
  return new Blob([await readFile(file)]);
}

/** A new, empty database on the cluster. */
export async function createDatabase(
  clusterUrl = process.env.TEST_DATABASE_URL ?? '',
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `test_${newId()}`;
  async function administer(command: string): Promise<void> {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(command).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}
