import type { Offer } from '@home-nursing/domain';
import { useEffect, useRef, useState } from 'react';

import type { ServerData } from './useServerData';

const SETTLE_MS = 1000;

type Hall = ServerData<Offer[]>;

interface SteadyOffers {
  shown: Hall;
  /** For the view around the list. */
  touchHandlers: Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel', () => void>;
  /** For the list. A phone cancels the touch when a drag begins, though her finger is still down. */
  scrollHandlers: Record<'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag', () => void>;
}

/** Only what comes after the last held card, such as the next page, can be added without moving anything. */
function extend(held: Offer[], latest: Offer[]): Offer[] {
  const last = held.at(-1);
  if (!last) return held;
  const heldIds = new Set(held.map(({ id }) => id));
  return [...held, ...latest.filter(({ id, requestedAt }) => !heldIds.has(id) && requestedAt >= last.requestedAt)];
}

/** Keeps the cards, and the banner above them, in place while her finger is on the list and for a moment after. */
export function useSteadyOffers(latest: Hall): SteadyOffers {
  const [held, setHeld] = useState<{ shown: Hall; source: Hall['data'] } | null>(null);
  const fingers = useRef({ touching: false, dragging: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  if (held?.shown.data && latest.data && held.source !== latest.data) {
    setHeld({ shown: { ...held.shown, data: extend(held.shown.data, latest.data) }, source: latest.data });
  }

  function hold(change?: Partial<typeof fingers.current>): void {
    const { touching, dragging } = Object.assign(fingers.current, change);
    if (!held && latest.data) setHeld({ shown: latest, source: latest.data });
    clearTimeout(timer.current);
    if (!touching && !dragging) timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
  }

  return {
    shown: held?.shown ?? latest,
    touchHandlers: {
      onTouchStart: () => hold({ touching: true }),
      onTouchEnd: () => hold({ touching: false, dragging: false }),
      onTouchCancel: () => hold({ touching: false }),
    },
    scrollHandlers: {
      onScroll: () => hold(),
      onScrollBeginDrag: () => hold({ dragging: true }),
      onScrollEndDrag: () => hold({ touching: false, dragging: false }),
    },
  };
}
