import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { Refusal } from '../errors';

export interface Allowance {
  key: string;
  limit: number;
  windowSeconds: number;
  /** The refusal's first sentence. */
  exhausted: string;
}

/** Counts one use in the database, where every server sees it, and refuses with 429 past the limit. */
export async function spendAllowance(db: Db, { key, limit, windowSeconds, exhausted }: Allowance): Promise<void> {
  const { rows } = await sql<{ spent: number; wait: number }>`
    insert into allowances as a (key, spent, resets_at)
    values (${key}, 1, now() + make_interval(secs => ${windowSeconds}))
    on conflict (key) do update set
      spent = case when a.resets_at > now() then a.spent + 1 else 1 end,
      resets_at = case when a.resets_at > now() then a.resets_at else excluded.resets_at end
    returning spent, ceil(extract(epoch from resets_at - now()))::int as wait`.execute(db);
  const { spent, wait } = rows[0]!;
  if (spent <= limit) return;
  const retryAfterSeconds = Math.min(wait, windowSeconds);
  throw new Refusal('too_many_requests', `${exhausted} Try again in ${retryAfterSeconds} s.`, { retryAfterSeconds });
}

export async function refundAllowance(db: Db, { key }: Allowance): Promise<void> {
  await db
    .updateTable('allowances')
    .set((eb) => ({ spent: eb('spent', '-', 1) }))
    .where('key', '=', key)
    .execute();
}
