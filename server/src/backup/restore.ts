import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { describeError, SetupError } from '../errors';
import { BACKED_UP_TABLES, BACKUP_HEADER, storedColumns, type Batch } from './format';

async function insertBatch(trx: Db, { table, rows }: Batch): Promise<void> {
  if (!BACKED_UP_TABLES.includes(table)) throw new Error('it names an unknown table');
  const columns = await storedColumns(trx, table);
  const names = sql.join(columns.map(({ name }) => sql.id(name)));
  const values = sql.join(columns.map(({ type }, index) => sql`(texts ->> ${sql.lit(index)})::${sql.raw(type)}`));
  const source = sql`json_array_elements(${JSON.stringify(rows)}::text::json) as texts`;
  await sql`insert into ${sql.id(table)} (${names}) select ${values} from ${source}`.execute(trx);
  for (const { name } of columns.filter(({ counts }) => counts)) {
    const counter = sql`pg_get_serial_sequence(${table}, ${name})`;
    await sql`select setval(${counter}, max(${sql.id(name)})) from ${sql.id(table)}`.execute(trx);
  }
}

async function loadRows(trx: Db, file: string): Promise<number> {
  for (const table of BACKED_UP_TABLES) {
    const { rows } = await sql`select true from ${sql.id(table)} limit 1`.execute(trx);
    if (rows.length > 0) throw new Error('the database already holds data. Restore into a new one');
  }
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  let header: string | undefined;
  let count = 0;
  for await (const line of createInterface({ input })) {
    if (header === undefined) {
      header = line;
      if (header === BACKUP_HEADER) continue;
      break;
    }
    const batch = JSON.parse(line) as Batch;
    await insertBatch(trx, batch);
    count += batch.rows.length;
  }
  if (header !== BACKUP_HEADER) throw new Error("it isn't a backup made by this version of the server");
  return count;
}

/** Loads all of a backup or none of it, and gives the number of rows. */
export async function restoreBackup(db: Db, file: string): Promise<number> {
  try {
    const count = await db.transaction().execute((trx) => loadRows(trx, file));
    await sql`analyze`.execute(db);
    return count;
  } catch (error) {
    const isDamaged = error instanceof SyntaxError || /^Z_/.test((error as NodeJS.ErrnoException).code ?? '');
    const cause = isDamaged ? "it is cut short, damaged or unpacked, or it isn't a backup" : describeError(error);
    throw new SetupError(`${file} was not restored: ${cause}.`);
  }
}
