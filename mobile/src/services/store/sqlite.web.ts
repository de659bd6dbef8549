import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';
import { StoreFailure } from './storeFailure';

const SQLITE_FOLDER = 'expo-sqlite';
const WAIT_FOR_RELEASE_MS = 4000;
const ASK_EVERY_MS = 100;

async function isHeldElsewhere(): Promise<boolean> {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(SQLITE_FOLDER);
    const entries = (folder as unknown as { values: () => AsyncIterator<FileSystemFileHandle, undefined> }).values();
    for (let file; (file = (await entries.next()).value);) await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return (error as DOMException).name === 'NoModificationAllowedError';
  }
}

/** After a reload the old page's worker can hold the files for seconds, and expo-sqlite never recovers from a failed open. */
async function waitForRelease(): Promise<void> {
  const deadline = performance.now() + WAIT_FOR_RELEASE_MS;
  while (await isHeldElsewhere()) {
    if (performance.now() > deadline) throw new StoreFailure('other_tab');
    await new Promise((resolve) => setTimeout(resolve, ASK_EVERY_MS));
  }
}

/** A browser has no SQLCipher and nowhere to hide a key: the store is as private as the browser's profile. */
export async function connectSqlite(): Promise<SqlConnection> {
  await waitForRelease();
  const connection = await openDatabaseAsync('store.db');
  // The browser's file system has no shared memory, so its write-ahead log needs the exclusive lock.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;');
  return connection;
}
