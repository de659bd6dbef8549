import type { Offer } from '@home-nursing/domain';

import { logError } from '@/src/logging/log';
import { onCatchUp } from '@/src/services/connection';
import { fetchOffers } from '@/src/services/offers';
import { realtime } from '@/src/services/realtime';
import { createObservable, type Unsubscribe } from '@/src/utils/observable';

import type { MatchNotice, Notifier } from './notifier';

const BURST_MS = 400;

export interface PushService {
  /** Listens for matches and for taps on their notices, until the result is called. */
  register: () => Unsubscribe;
  /** Tells of each match once. Those that arrive together come in one call. */
  onMatch: (handler: (offers: Offer[]) => void) => Unsubscribe;
  showLocal: (notice: MatchNotice) => void;
}

async function fetchAllOffers(cursor?: string): Promise<Offer[]> {
  const { items, nextCursor } = await fetchOffers(cursor);
  return nextCursor ? [...items, ...(await fetchAllOffers(nextCursor))] : items;
}

/** Push without a vendor: the socket's matches become notices on this phone. Make one for each sign-in. */
export function createLocalPush(notifier: Notifier, onOpen: (orderId?: string) => void): PushService {
  const matches = createObservable<Offer[]>([]);
  const known = new Set<string>();
  const burst: Offer[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasSeenHall = false;

  function hear(offer: Offer): void {
    if (known.has(offer.id)) return;
    known.add(offer.id);
    if (burst.push(offer) === 1) timer = setTimeout(() => matches.set(burst.splice(0)), BURST_MS);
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
        clearTimeout(timer);
        void started.then((stop) => stop?.());
      };
    },
    onMatch: matches.subscribe,
    showLocal: (notice) => void notifier.show(notice).catch((error: unknown) => logError('notice not shown', error)),
  };
}
