import type { Offer } from '@home-nursing/domain';
import { AppState } from 'react-native';

import { logError } from '@/src/logging/log';
import { onCatchUp } from '@/src/services/connection';
import { probeServer } from '@/src/services/connectionWatch';
import { fetchOffers } from '@/src/services/offers';
import { realtime } from '@/src/services/realtime';
import { createObservable, type Unsubscribe } from '@/src/utils/observable';

import type { PhoneNotice, Notifier } from './notifier';

const BURST_MS = 400;

export interface PushService {
  /** Listens for matches and for taps on their notices, until the result is called. */
  register: () => Unsubscribe;
  /** Tells of each match once. Those that arrive together come in one call. */
  onMatch: (handler: (offers: Offer[]) => void) => Unsubscribe;
  showLocal: (notice: PhoneNotice) => void;
}

async function fetchAllOffers(cursor?: string): Promise<Offer[]> {
  const { items, nextCursor } = await fetchOffers(cursor);
  return nextCursor ? [...items, ...(await fetchAllOffers(nextCursor))] : items;
}

/** Android stops timers while the app is in the background, so there a round trip to the server is the wait. */
function waitOutBurst(): Promise<void> {
  if (AppState.currentState === 'background') return probeServer();
  return new Promise((resolve) => setTimeout(resolve, BURST_MS));
}

/** Push without a vendor: the socket's matches become notices on this phone. Make one for each sign-in. */
export function createLocalPush(notifier: Notifier, onOpen: (path: PhoneNotice['path']) => void): PushService {
  const matches = createObservable<Offer[]>([]);
  const known = new Set<string>();
  const burst: Offer[] = [];
  let hasSeenHall = false;

  function hear(offer: Offer): void {
    if (known.has(offer.id)) return;
    known.add(offer.id);
    if (burst.push(offer) === 1) void waitOutBurst().then(() => matches.set(burst.splice(0)));
  }

  /** What the hall held when she opened the app is no news. What it gained while the socket was down is. */
  async function findMissed(): Promise<void> {
    // A failure leaves them to the next catch-up.
    const offers = await fetchAllOffers().catch(() => null);
    if (!offers) return;
    offers.forEach(hasSeenHall ? hear : ({ id }) => known.add(id));
    hasSeenHall = true;
  }

  return {
    register() {
      const started = notifier.start(onOpen).catch((error: unknown) => logError('notices unavailable', error));
      const subscriptions = [realtime.on('order:matched', hear), onCatchUp(() => void findMissed())];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        void started.then((stop) => stop?.());
      };
    },
    onMatch: matches.subscribe,
    showLocal: (notice) => void notifier.show(notice).catch((error: unknown) => logError('notice not shown', error)),
  };
}
