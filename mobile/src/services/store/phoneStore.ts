import { openDatabase, type Database, type Statement } from './database';
import { openOnce } from './once';
import { connectSqlite } from './sqlite';
import { throwStoreFailure } from './storeFailure';

const opened = openOnce(() => connectSqlite().then(openDatabase).catch(throwStoreFailure));

/** The phone's one store. It opens on first use. */
export const phoneStore: Database = {
  read: async <Result>(...statement: Statement) => (await opened()).read<Result>(...statement),
  write: async (...statements) => (await opened()).write(...statements),
};

/** Rejects with a `StoreFailure`, whose kind is `other_tab` when another browser tab holds the store. */
export async function openPhoneStore(): Promise<void> {
  await opened();
}
