import type { Unsubscribe } from '@/src/utils/observable';

import { dropOffer, refreshHallInTurn } from './offers';
import { realtime } from './realtime';

const HALL_CHANGES = ['order:matched', 'order:unavailable', 'order:updated'] as const;
/** Changes that come within this time share one fetch. */
const GATHER_MS = 200;

/** Fetches the hall again after each change that the socket tells of, with one fetch on its way at most. */
export function keepHallLive(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStale = false;

  async function refresh(): Promise<void> {
    isStale = false;
    await refreshHallInTurn();
    timer = isStale ? setTimeout(refresh, GATHER_MS) : undefined;
  }

  function noteChange(): void {
    isStale = true;
    timer ??= setTimeout(refresh, GATHER_MS);
  }

  const subscriptions = [
    realtime.on('order:unavailable', ({ id }) => dropOffer(id)),
    ...HALL_CHANGES.map((event) => realtime.on(event, noteChange)),
  ];
  return () => {
    isStale = false;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
