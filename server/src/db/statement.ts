import { CompiledQuery } from 'kysely';

import type { Db } from './tables';

/** Fixed SQL with `$1…` parameters, for the busiest routes, where building a query would cost as much as running it. */
export function statement<Params extends unknown[], Result>(
  text: string,
): (db: Db, ...parameters: Params) => Promise<Result[]> {
  const compiled = CompiledQuery.raw(text);
  return async (db, ...parameters) => (await db.executeQuery<Result>({ ...compiled, parameters })).rows;
}
