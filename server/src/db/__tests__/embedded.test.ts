import fs from 'node:fs';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '..';
import { createLog } from '../../log';
import { ON_POSTGRES } from '../../testing';
import { temporaryFolder } from '../../testing/command';
import { dropExpiredRows, tidyEmbeddedDatabase } from '../upkeep';

describe.skipIf(ON_POSTGRES)('the embedded database', () => {
  test('syncs each commit, refuses a second server, and stays small when tidied', async () => {
    const settings = { dataDir: await temporaryFolder(), databasePoolSize: 1 };
    const { db, sharedCommits } = await openDatabase(settings, createLog('silent'));
    onTestFinished(() => db.destroy());
    const second = openDatabase(settings, createLog('silent')).catch((error) => error.message);
    const one = async (query) => Object.values((await query.execute(db)).rows[0])[0];

    const fsyncSync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsyncSync.mockRestore());
    for (let commit = 0; commit < 50; commit++) {
      await (commit % 2 ? db : sharedCommits)
        .insertInto('allowances')
        .values({ key: `key-${commit}`, spent: 0, resetsAt: new Date(0) })
        .execute();
    }
    expect(fsyncSync.mock.calls.length).toBeGreaterThanOrEqual(50);
    await dropExpiredRows(db);
    expect(await one(sql`select count(*) from allowances`)).toBe(0);

    await sql`insert into allowances select n, 0, now() from generate_series(1, 5000) n`.execute(db);
    const size = () => one(sql`select pg_relation_size('allowances')`);
    const checkpoint = () => one(sql`select redo_lsn::text from pg_control_checkpoint()`);
    const [sizeBefore, checkpointBefore] = [await size(), await checkpoint()];
    for (let round = 0; round < 8; round++) {
      await sql`update allowances set spent = spent + 1, key = key::int + 5000`.execute(db);
      await tidyEmbeddedDatabase(db);
    }
    expect(await size()).toBeLessThan(3 * sizeBefore);
    expect(await checkpoint()).not.toBe(checkpointBefore);
    expect(await one(sql`select count(*) from pg_stats where tablename = 'allowances'`)).toBe(3);

    expect(await second).toBe(
      `The data folder ${settings.dataDir} is locked by another server. Stop it, or set another DATA_DIR.`,
    );
  });
});
