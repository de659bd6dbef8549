// A backup is gzipped lines of JSON: a header, then batches of rows as text. It restores into either database.
import { sql } from 'kysely';

import { MIGRATIONS } from '../db/migrations';
import type { Db } from '../db/tables';

export const BACKUP_HEADER = JSON.stringify({ homeNursingBackup: Object.keys(MIGRATIONS).at(-1) });

/** Each comes after those that it refers to. */
export const BACKED_UP_TABLES = [
  'nurses',
  'availabilities',
  'nurse_photos',
  'sessions',
  'service_terms',
  'service_items',
  'orders',
  'matches',
  'passes',
  'patient_links',
  'record_entries',
  'attachments',
  'consultations',
  'messages',
  'calls',
  'earnings',
];

export interface Batch {
  table: string;
  /** Values are in the order of `storedColumns`. */
  rows: (string | null)[][];
}

export async function storedColumns(db: Db, table: string): Promise<{ name: string; type: string; counts: boolean }[]> {
  const { rows } = await sql<{ name: string; type: string; counts: boolean }>`
    select attname as name, format_type(atttypid, atttypmod) as type, attidentity <> '' as counts from pg_attribute
    where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''
    order by attnum`.execute(db);
  return rows;
}
