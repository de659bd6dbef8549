import { getRandomBytes } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { secrets } from '@/src/services/secrets';

import type { SqlConnection } from './database';
import { withReusedStatements } from './reusedStatements';

const SECRET_NAME = 'store-key';

function randomHex(byteCount: number): string {
  return Array.from(getRandomBytes(byteCount), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The file's name is kept with its key, so a file whose key is gone can't stop the app from starting afresh. */
async function readOrMakeSecret(): Promise<{ fileName: string; key: string }> {
  const saved = await secrets.read(SECRET_NAME);
  if (saved) return JSON.parse(saved) as { fileName: string; key: string };
  const secret = { fileName: `store-${randomHex(4)}.db`, key: randomHex(32) };
  await secrets.write(SECRET_NAME, JSON.stringify(secret));
  return secret;
}

export async function connectSqlite(): Promise<SqlConnection> {
  const { fileName, key } = await readOrMakeSecret();
  const connection = await openDatabaseAsync(fileName);
  // A raw key spares SQLCipher its slow derivation from a passphrase at every start.
  await connection.execAsync(`PRAGMA key = "x'${key}'"; PRAGMA journal_mode = WAL;`);
  return withReusedStatements(connection);
}
