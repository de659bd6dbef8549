import { DAY_MS, MINUTE_MS } from '@home-nursing/domain';
import { LRUCache } from 'lru-cache';

import type { Db } from '../db/tables';
import { digestOf, newSecret } from '../secrets';

const SESSION_MS = 30 * DAY_MS;
const REVOKED = 'revoked';

export interface Session {
  tokenHash: string;
  nurseId: string;
  expiresAt: number;
}

/** Sessions last 30 days from their last use. Each server remembers them briefly, and is told of a sign-out. */
export class Sessions {
  private readonly known = new LRUCache<string, Session | typeof REVOKED>({ max: 100_000, ttl: 5 * MINUTE_MS });

  constructor(private readonly db: Db) {}

  async open(nurseId: string, db = this.db): Promise<string> {
    const token = newSecret();
    const expiresAt = new Date(Date.now() + SESSION_MS);
    await db
      .insertInto('sessions')
      .values({ tokenHash: digestOf(token), nurseId, expiresAt })
      .execute();
    return token;
  }

  async find(token: string): Promise<Session | undefined> {
    const tokenHash = digestOf(token);
    const session = this.known.get(tokenHash) ?? (await this.load(tokenHash));
    return session !== REVOKED && session && session.expiresAt > Date.now() ? session : undefined;
  }

  /** Those of the sessions that the database still holds. */
  async stillValid(tokenHashes: string[]): Promise<Set<string>> {
    const rows = await this.db
      .selectFrom('sessions')
      .select('tokenHash')
      .where((eb) => eb('tokenHash', '=', eb.fn.any(eb.val(tokenHashes))))
      .where('expiresAt', '>', new Date().toISOString())
      .execute();
    return new Set(rows.map((row) => row.tokenHash));
  }

  markRevoked(tokenHash: string): void {
    this.known.set(tokenHash, REVOKED);
  }

  forgetAll(): void {
    this.known.clear();
  }

  private async load(tokenHash: string): Promise<Session | typeof REVOKED | undefined> {
    const row = await this.db.selectFrom('sessions').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
    if (!row) return undefined;
    const session = { ...row, expiresAt: Date.parse(row.expiresAt) };
    const remainingMs = session.expiresAt - Date.now();
    if (remainingMs > 0 && remainingMs < SESSION_MS - DAY_MS) {
      session.expiresAt = Date.now() + SESSION_MS;
      const expiresAt = new Date(session.expiresAt);
      await this.db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
    }
    // A sign-out may have come while the row was on its way.
    if (!this.known.has(tokenHash)) this.known.set(tokenHash, session);
    return this.known.get(tokenHash);
  }
}
