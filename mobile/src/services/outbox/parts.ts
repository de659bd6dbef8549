import type { ApiClient } from '@/src/services/apiClient';
import type { ImageShelf } from '@/src/services/files/imageShelf';
import type { Database } from '@/src/services/store/database';
import type { Observable } from '@/src/utils/observable';

import type { Ledger } from './ledger';

export interface Account {
  nurseId: string;
  token: string;
}

/** The first wait after a failure, the longest one, the pause between route batches, and the one after a tap. */
export interface Pacing {
  firstRetryMs: number;
  longestRetryMs: number;
  routeBatchMs: number;
  afterTapMs: number;
}

/** All that the outbox knows of the world. */
export interface Surroundings {
  store: Database;
  images: ImageShelf;
  api: ApiClient;
  /** Only this account's items are sent, and only with its token. */
  account: Observable<Account | null>;
  makeId: () => string;
  now: () => number;
  pacing?: Pacing;
}

export type OutboxParts = Surroundings & { ledger: Ledger };

export function stampFrom({ makeId, now }: Surroundings): { id: string; at: string } {
  return { id: makeId(), at: new Date(now()).toISOString() };
}
