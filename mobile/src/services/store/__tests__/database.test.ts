import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { connectionTo } from '../../../../../e2e/faults/sqliteFile';

import { openDatabase } from '../database';
import { MIGRATIONS } from '../migrations';
import { throwStoreFailure } from '../storeFailure';

const copy = (key) => ['INSERT INTO saved_copies VALUES (?, ?, ?, ?)', 'nurse', key, '[]', 1];

async function storeWithOneRow() {
  const connection = connectionTo(new Sqlite(':memory:'));
  const store = await openDatabase(connection);
  await store.write(copy('first'));
  return { connection, store };
}

test('a later release migrates the store and keeps its rows', async () => {
  const { connection } = await storeWithOneRow();
  const store = await openDatabase(connection, [...MIGRATIONS, 'ALTER TABLE saved_copies ADD COLUMN extra TEXT;']);
  expect(await store.read('SELECT key, extra FROM saved_copies')).toEqual([{ key: 'first', extra: null }]);
});

test('a migration that fails changes nothing', async () => {
  const { connection } = await storeWithOneRow();
  await expect(openDatabase(connection, [...MIGRATIONS, 'DROP TABLE saved_copies; NOT SQL;'])).rejects.toThrow();
  expect(await (await openDatabase(connection)).read('SELECT key FROM saved_copies')).toHaveLength(1);
});

test("an older app leaves a newer app's store alone", async () => {
  const { connection } = await storeWithOneRow();
  await expect(openDatabase(connection, [])).rejects.toMatchObject({ kind: 'unavailable' });
});

test('a write is all or nothing, and takes no other write down with it', async () => {
  const { store } = await storeWithOneRow();
  const writes = await Promise.allSettled([store.write(copy('second'), copy('first')), store.write(copy('third'))]);
  expect(writes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await store.read('SELECT key FROM saved_copies ORDER BY key')).toEqual([{ key: 'first' }, { key: 'third' }]);
});

test.each([
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'disk_full'],
  ['The file couldn’t be saved because there isn’t enough space.', 'disk_full'],
  ['QuotaExceededError', 'disk_full'],
  ['file is not a database', 'unavailable'],
])('%s is %s', (message, kind) => {
  expect(() => throwStoreFailure(new Error(message))).toThrow(kind);
});
