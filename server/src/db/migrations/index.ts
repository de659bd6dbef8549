import { Migrator, sql, type Migration } from 'kysely';

import type { Db } from '../tables';
import { firstRelease } from './001-first-release';

/** Statements by version. A released version is never edited: add the next one. */
export const MIGRATIONS: Record<string, string[]> = { '001-first-release': firstRelease };

function toMigration(statements: string[]): Migration {
  return {
    async up(db): Promise<void> {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, list]) => [name, toMigration(list)]));
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
