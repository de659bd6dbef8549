import { CompiledQuery } from 'kysely';
import pg from 'pg';

import type { Db } from './tables';

/** Fixed SQL with `$1…` parameters, for the busiest routes, where building a query would cost as much as running it. */
export function statement<Params extends unknown[], Result>(
  text: string,
): (db: Db, ...parameters: Params) => Promise<Result[]> {
  const compiled = CompiledQuery.raw(text);
  return async (db, ...parameters) => (await db.executeQuery<Result>({ ...compiled, parameters })).rows;
}

/** Whether a statement failed on this constraint. */
export function breaks(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
