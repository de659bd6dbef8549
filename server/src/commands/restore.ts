import { restoreBackup } from '../backup/restore';
import { openDatabase } from '../db';
import { createLog } from '../log';
import { readDatabaseSettings } from '../settings';

export async function restore(file: string): Promise<void> {
  const { db } = await openDatabase(readDatabaseSettings(process.env), createLog('warn'));
  const rows = await restoreBackup(db, file).finally(() => db.destroy());
  console.log(`Restored ${rows} rows from ${file}`);
}
