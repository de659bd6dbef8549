import { logError } from '@/src/logging/log';
import { onCatchUp } from '@/src/services/connection';
import { realtime } from '@/src/services/realtime';
import { session } from '@/src/services/session';
import { readSavedCopy, writeSavedCopy } from '@/src/services/store/savedCopies';
import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

import { phoneOutbox } from './phoneOutbox';

export interface RefreshState {
  /** Why the last refresh failed, or null. */
  failure: unknown;
  /** When her visits last came from the server, or null if that was never or over a day ago. */
  refreshedAt: number | null;
}

const NOT_YET: RefreshState = { failure: null, refreshedAt: null };
const REFRESH_MARK = 'visits-refreshed';
const SWEEP_EVERY_MS = 60 * 60 * 1000;

const refreshState = createObservable(NOT_YET);
export const visitsRefresh: Observable<RefreshState> = refreshState;
let latestRefresh = 0;

/** Fetches her active visits and their records. It never rejects: `visitsRefresh` tells how it went. */
export async function refreshVisits(): Promise<void> {
  const thisRefresh = ++latestRefresh;
  const nurseId = session.get()?.nurseId;
  if (!nurseId) return;
  const report = (news: Partial<RefreshState>): void => {
    if (thisRefresh === latestRefresh) refreshState.set({ ...refreshState.get(), ...news });
  };
  try {
    const outbox = await phoneOutbox();
    if (!refreshState.get().refreshedAt)
      report({ refreshedAt: (await readSavedCopy(nurseId, REFRESH_MARK))?.savedAt ?? null });
    await outbox.refreshAll();
    report({ failure: null, refreshedAt: Date.now() });
    if (thisRefresh === latestRefresh) await writeSavedCopy(nurseId, REFRESH_MARK, true);
  } catch (failure) {
    report({ failure });
  }
}

/** Fetches one visit's record, even one that isn't on this phone yet. */
export async function refreshVisit(orderId: string): Promise<void> {
  await (await phoneOutbox()).refreshVisit(orderId);
}

function retryUploads(): void {
  phoneOutbox()
    .then((outbox) => outbox.retryNow())
    .catch((error: unknown) => logError('store unavailable', error));
}

function removeExpired(): void {
  phoneOutbox()
    .then((outbox) => outbox.removeExpired())
    .catch((error: unknown) => logError('sweep failed', error));
}

function catchUp(): void {
  retryUploads();
  void refreshVisits();
  removeExpired();
}

/** Keeps the phone and the server in step for whoever is signed in. The root layout calls it once. */
export function startUploads(): Unsubscribe {
  const sweeper = setInterval(removeExpired, SWEEP_EVERY_MS);
  const subscriptions = [
    session.subscribe(() => {
      refreshState.set(NOT_YET);
      void refreshVisits();
    }),
    onCatchUp(catchUp),
    realtime.on('order:updated', ({ id }) => void refreshVisit(id).catch(refreshVisits)),
    () => clearInterval(sweeper),
  ];
  catchUp();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
