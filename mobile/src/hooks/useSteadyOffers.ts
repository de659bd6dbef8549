import type { Offer } from '@home-nursing/domain';
import { useEffect, useRef, useState } from 'react';

const SETTLE_MS = 1000;

interface SteadyOffers {
  shown: Offer[];
  /** For the view around the list. */
  touchHandlers: Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel', () => void>;
  onScroll: () => void;
}

/** Only what comes after the last held card, such as the next page, can be added without moving one. */
function extend(held: Offer[], latest: Offer[]): Offer[] {
  const heldIds = new Set(held.map(({ id }) => id));
  const lastTime = held.at(-1)?.requestedAt ?? '';
  return [...held, ...latest.filter(({ id, requestedAt }) => !heldIds.has(id) && requestedAt >= lastTime)];
}

/** Keeps the cards in place while her finger is on the list, and for a moment after. */
export function useSteadyOffers(latest: Offer[]): SteadyOffers {
  const [held, setHeld] = useState<Offer[] | null>(null);
  const isTouching = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function hold(touching: boolean): void {
    isTouching.current = touching;
    setHeld((current) => current ?? latest);
    clearTimeout(timer.current);
    if (!touching) timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
  }

  return {
    shown: held && held !== latest ? extend(held, latest) : latest,
    touchHandlers: { onTouchStart: () => hold(true), onTouchEnd: () => hold(false), onTouchCancel: () => hold(false) },
    onScroll: () => hold(isTouching.current),
  };
}
