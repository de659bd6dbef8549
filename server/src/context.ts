import type { EventEmitter } from 'node:events';

import type { Logger } from 'pino';

import type { Sessions } from './auth/sessions';
import type { Background } from './background';
import type { TermsCache } from './catalogue/terms';
import type { Database } from './db';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';
import type { RecentVisits } from './visits/recentVisits';

export interface OrderChange {
  change: 'accepted' | 'rescheduled' | 'ended';
  order: { id: string; kind: string; nurseId: string | null };
}

/** What every part of a running server shares. */
export interface Context extends Database {
  settings: Settings;
  log: Logger;
  background: Background;
  sessions: Sessions;
  terms: TermsCache;
  recentVisits: RecentVisits;
  realtime: Realtime;
  /** Emitted after the commit, on the server that made the change. */
  orderChanges: EventEmitter<{ changed: [OrderChange] }>;
  sendCode: (phone: string, code: string) => Promise<void>;
  /** Where patients reach this server. */
  publicUrl: () => string;
}
