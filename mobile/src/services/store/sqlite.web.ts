import { openDatabaseAsync } from 'expo-sqlite';

import { newId } from '@/src/utils/ids';

import type { SqlConnection } from './database';
import { withReusedStatements } from './reusedStatements';
import { StoreFailure } from './storeFailure';

const SQLITE_FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;
const WAIT_FOR_RELEASE_MS = 4000;
const ASK_EVERY_MS = 100;

async function listPool(): Promise<{ folder: FileSystemDirectoryHandle; files: FileSystemFileHandle[] }> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(SQLITE_FOLDER, { create: true });
  const entries = (folder as unknown as { values: () => AsyncIterator<FileSystemFileHandle, undefined> }).values();
  const files: FileSystemFileHandle[] = [];
  for (let file; (file = (await entries.next()).value);) files.push(file);
  return { folder, files };
}

async function isHeldElsewhere(): Promise<boolean> {
  try {
    for (const file of (await listPool()).files) await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return (error as DOMException).name === 'NoModificationAllowedError';
  }
}

/** expo-sqlite fills its pool of files only when it is empty, so a first start that was cut short leaves too few for good. */
async function topUpPool(): Promise<void> {
  const { folder, files } = await listPool();
  if (files.length === 0) return;
  for (let count = files.length; count < POOL_SIZE; count++) await folder.getFileHandle(newId(), { create: true });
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
  await topUpPool();
  // Otherwise a browser that is short of space may clear the store, with her unsent items in it.
  void navigator.storage.persist();
  const connection = await openDatabaseAsync('store.db');
  // The browser's file system has no shared memory, so its write-ahead log needs the exclusive lock.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;');
  return withReusedStatements(connection);
}
