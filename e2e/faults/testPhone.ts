import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { createApiClient, type ApiClient, type RequestOptions } from '@/src/services/apiClient';
import { createImageShelf, mimeTypeOf, type ImageShelf, type PrivateFiles } from '@/src/services/files/imageShelf';
import { openOutbox, type Outbox } from '@/src/services/outbox/outbox';
import type { Account, Pacing } from '@/src/services/outbox/parts';
import { viewOf, type VisitView } from '@/src/services/outbox/visitView';
import { openDatabase, type Database } from '@/src/services/store/database';
import { createObservable } from '@/src/utils/observable';

import { connectionTo } from './sqliteFile';
import type { Wire } from './wire';

const NEVER = new Promise<never>(() => undefined);

/** The app's real queue, store and HTTP client, on a folder that stands for a phone's storage. */
export class TestPhone {
  folder = mkdtempSync(join(tmpdir(), 'home-nursing-phone-'));
  readonly account = createObservable<Account | null>(null);
  clockAheadMs = 0;
  timeoutMs = 20_000;
  pacing: Pacing = { firstRetryMs: 5, longestRetryMs: 100, routeBatchMs: 50, afterTapMs: 0 };
  /** Asked before and after each statement and file write. True kills the app there. */
  diesNow = (): boolean => false;
  /** Hears of each image that is read for an upload. */
  onImageRead = (): void => undefined;

  outbox!: Outbox;
  store!: Database;
  images!: ImageShelf;
  sqlite!: Sqlite.Database;
  /** Resolves when the running app is killed. */
  killed!: Promise<void>;
  kill = (): void => undefined;

  readonly wire: Wire;

  constructor(wire: Wire) {
    this.wire = wire;
  }

  /** Starts the app from what is on disk, killing it first if it runs. */
  async start(): Promise<void> {
    this.kill();
    const sqlite = new Sqlite(join(this.folder, 'store.db'));
    sqlite.pragma('journal_mode = WAL');
    let starting = true;

    // A killed app's calls neither happen nor return. Closing the file rolls back an open transaction.
    const isDead = (): boolean => {
      if (sqlite.open && !starting && this.diesNow()) this.kill();
      return !sqlite.open;
    };
    const mortal = <Methods extends object>(methods: Methods, hasDied = isDead): Methods =>
      new Proxy(methods, {
        get:
          (target, name) =>
          async (...args: unknown[]) => {
            if (hasDied()) return NEVER;
            const method = Reflect.get(target, name) as (...args: unknown[]) => Promise<unknown>;
            return method(...args).finally(() => (hasDied() ? NEVER : undefined));
          },
      });

    const now = (): number => Date.now() + this.clockAheadMs;
    const store = await openDatabase(mortal(connectionTo(sqlite)));
    const images = createImageShelf(store, mortal(this.files()), now);
    const api = mortal(this.api(), () => !sqlite.open);
    const { account, pacing } = this;
    const outbox = await openOutbox({ store, images, api, account, makeId: randomUUID, now, pacing });
    this.killed = new Promise((resolve) => {
      this.kill = () => {
        outbox.stop();
        sqlite.close();
        resolve();
      };
    });
    Object.assign(this, { outbox, store, images, sqlite });
    starting = false;
  }

  /** What the signed-in nurse sees. */
  visits(): VisitView[] {
    const mine = this.outbox.visits.get().filter(({ nurseId }) => nurseId === this.account.get()?.nurseId);
    return mine.map((visit) => viewOf(visit, this.outbox.uploading.get()));
  }

  visit(orderId: string): VisitView | undefined {
    const visit = this.outbox.visits.get().find(({ record }) => record.order.id === orderId);
    return visit && viewOf(visit, this.outbox.uploading.get());
  }

  async discard(): Promise<void> {
    this.kill();
    await this.wire.close();
    rmSync(this.folder, { recursive: true });
  }

  private api(): ApiClient {
    const client = createApiClient({
      baseUrl: `${this.wire.url}/api`,
      makeId: randomUUID,
      getToken: () => null,
      onUnauthorized: (token) => this.account.get()?.token === token && this.account.set(null),
      onReachability: () => undefined,
    });
    const brisk = (options?: RequestOptions): RequestOptions => ({ ...options, timeout: this.timeoutMs });
    return {
      get: (path, options) => client.get(path, brisk(options)),
      post: (path, body, options) => client.post(path, body, brisk(options)),
      put: (path, body, options) => client.put(path, body, brisk(options)),
      delete: (path, options) => client.delete(path, brisk(options)),
    };
  }

  private files(): PrivateFiles {
    mkdirSync(join(this.folder, 'attachments'), { recursive: true });
    const pathOf = (name: string): string => join(this.folder, 'attachments', name);
    const read = (name: string): Buffer<ArrayBuffer> | null => {
      this.onImageRead();
      return existsSync(pathOf(name)) ? readFileSync(pathOf(name)) : null;
    };
    return {
      save: async (name, dataUri) => writeFileSync(pathOf(name), Buffer.from(dataUri.split(',')[1] ?? '', 'base64')),
      uriOf: async (name) => (existsSync(pathOf(name)) ? pathOf(name) : null),
      formPart: async (name) => {
        const bytes = read(name);
        return bytes && new File([bytes], name, { type: mimeTypeOf(name) });
      },
      base64: async (name) => read(name)?.toString('base64') ?? null,
      remove: async (name) => rmSync(pathOf(name), { force: true }),
    };
  }
}
