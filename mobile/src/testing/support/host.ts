import type Sqlite from 'better-sqlite3';
import type sharp from 'sharp';
import type { io } from 'socket.io-client';

import type { Backend } from '../../../../e2e/support/backend';
import type { Network } from '../../../../e2e/support/network';

/** Set by environment.mjs. */
export const host: {
  backend: Backend;
  network: Network;
  Sqlite: typeof Sqlite;
  sharp: typeof sharp;
  io: typeof io;
  fetch: typeof fetch;
  FormData: typeof FormData;
  Blob: typeof Blob;
} = globalThis.host;
