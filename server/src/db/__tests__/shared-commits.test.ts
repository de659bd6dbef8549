import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { ON_POSTGRES, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { db, sharedCommits } = server.context;

await sql`create table tallies (name text primary key, count int not null default 0)`.execute(db);
beforeEach(() => sql`delete from tallies`.execute(db));

async function add(name) {
  const insert = sql`insert into tallies values (${name}) returning name, pg_current_xact_id()::text as commit`;
  return (await insert.execute(sharedCommits)).rows[0];
}
const raise = (name) => sql`update tallies set count = count + 1 where name = ${name}`.execute(sharedCommits);
const counts = async () =>
  (await sql`select name, count from tallies order by name`.execute(db)).rows.map(Object.values);

test('writes that arrive together share one commit, and each gets its own result', async () => {
  const added = await Promise.all(['a', 'b', 'c'].map(add));
  expect(added).toEqual(['a', 'b', 'c'].map((name) => ({ name, commit: added[0].commit })));
  expect((await add('d')).commit).not.toBe(added[0].commit);
});

test('one that fails costs the others nothing and doubles none, even one that was never prepared before', async () => {
  await add('a');
  for (const round of [1, 2, 3]) {
    const outcomes = await Promise.allSettled([add(`new ${round}`), add('a'), raise('a'), raise('a')]);
    expect(outcomes.map(({ reason }) => reason?.constraint)).toEqual([undefined, 'tallies_pkey', undefined, undefined]);
    expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(1);
  }
  expect(await counts()).toEqual([
    ['a', 6],
    ['new 1', 0],
    ['new 2', 0],
    ['new 3', 0],
  ]);
});

test.runIf(ON_POSTGRES)('one that waits for a lock holds up no other', async () => {
  await Promise.all(['a', 'b'].map(add));
  const holder = await db.startTransaction().execute();
  await sql`select from tallies where name = 'b' for update`.execute(holder);
  const [free, locked] = [raise('a'), raise('b')];
  await free;
  await holder.commit().execute();
  await locked;
  expect(await counts()).toEqual([
    ['a', 1],
    ['b', 1],
  ]);
});
