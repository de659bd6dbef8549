import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';

import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { BACKED_UP_TABLES, BACKUP_HEADER, storedColumns, type Batch } from './format';

/** Tables whose rows can hold an image are read a few rows at a time. */
const ROWS_PER_BATCH: Record<string, number> = { attachments: 5, nurse_photos: 20, record_entries: 20 };

/** JSON leaves Unicode's two separators as they are, but newer versions of Node end a line at them. */
function lineOf(batch: Batch): string {
  return `${JSON.stringify(batch).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
}

async function* backupLines(trx: Db): AsyncGenerator<string> {
  yield `${BACKUP_HEADER}\n`;
  for (const table of BACKED_UP_TABLES) {
    const values = (await storedColumns(trx, table)).map(({ name }) => sql`${sql.id(name)}::text`);
    const select = sql`select json_build_array(${sql.join(values)}) as texts from ${sql.id(table)}`;
    await sql`declare backup no scroll cursor for ${select}`.execute(trx);
    const fetch = sql<{ texts: Batch['rows'][number] }>`fetch ${sql.lit(ROWS_PER_BATCH[table] ?? 2000)} from backup`;
    for (;;) {
      const { rows } = await fetch.execute(trx);
      if (rows.length === 0) break;
      yield lineOf({ table, rows: rows.map(({ texts }) => texts) });
    }
    await sql`close backup`.execute(trx);
  }
}

/** Writes the database as it stood at one moment. */
export async function writeBackup(db: Db, file: string): Promise<void> {
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((trx) => pipeline(backupLines(trx), gzip, createWriteStream(file, { mode: 0o600 })));
}
