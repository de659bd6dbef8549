import { ARRIVAL_RADIUS_M, epochMs, HOUR_MS, metresBetween, type Position } from '@home-nursing/domain';
import { useEffect, useState } from 'react';

import { useDraft, type Draft } from '@/src/hooks/useDraft';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { freshFix, locationAccess, waitForFix } from '@/src/services/location/position';
import { askToTrack } from '@/src/services/location/tracking';
import { planOf } from '@/src/services/outbox/items';
import type { VisitView } from '@/src/services/outbox/visitView';
import { buzz } from '@/src/utils/haptics';

import { useRecorder } from './useRecorder';

const EARLY_MS = 3 * HOUR_MS;
const SETTLE_MS = 700;

/** The states in which one tap takes the next step. */
export type TapState = 'accepted' | 'contacted' | 'en_route' | 'arrived';

export type Obstacle =
  | { kind: 'other_visit'; orderId: string }
  | { kind: 'early' }
  | { kind: 'not_at_door'; fix: Position | null; distanceM: number | null };

export interface NextStep {
  take: () => void;
  departAnyway: () => void;
  isBusy: boolean;
  /** The step has only just changed, so a tap now is the second half of a double tap. */
  isSettling: boolean;
  problem: string | null;
  obstacle: Obstacle | null;
  dismiss: () => void;
  contactNote: Draft<string>;
}

export function useNextStep({ order }: VisitView, state: TapState): NextStep {
  const { isBusy, problem, attempt, record } = useRecorder(order.id);
  const { underWay } = useOpenVisits();
  const contactNote = useDraft<string>(order.id, 'contact-note');
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const [settledState, setSettledState] = useState(state);
  useEffect(() => {
    const timer = setTimeout(() => setSettledState(state), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [state]);

  async function confirm(): Promise<void> {
    const payload = { outcome: 'confirmed' as const, note: contactNote.value?.trim() || undefined };
    await record({ type: 'step', step: 'contact', payload, fix: freshFix() });
    contactNote.setValue(null);
  }

  async function depart(mayBeEarly = false): Promise<void> {
    if (underWay) return setObstacle({ kind: 'other_visit', orderId: underWay.order.id });
    if (!mayBeEarly && epochMs(order.requestedAt) - Date.now() > EARLY_MS) return setObstacle({ kind: 'early' });
    setObstacle(null);
    await record({ type: 'step', step: 'depart', payload: {}, fix: freshFix() });
    void askToTrack();
  }

  async function arrive(): Promise<void> {
    const found = await waitForFix();
    // An approximate position is kilometres out, and proves nothing either way.
    const fix = locationAccess.get() === 'approximate' ? null : found;
    const distanceM = fix && metresBetween(fix, planOf({ order }).address);
    if (distanceM !== null && distanceM <= ARRIVAL_RADIUS_M) {
      return record({ type: 'step', step: 'arrive', payload: {}, fix });
    }
    buzz('error');
    setObstacle({ kind: 'not_at_door', fix, distanceM });
  }

  const steps: Record<TapState, () => Promise<void>> = {
    accepted: confirm,
    contacted: depart,
    en_route: arrive,
    arrived: () => record({ type: 'step', step: 'start', payload: {}, fix: freshFix() }),
  };

  return {
    take: () => attempt(steps[state]),
    departAnyway: () => attempt(() => depart(true)),
    isBusy,
    isSettling: settledState !== state,
    problem,
    obstacle,
    dismiss: () => setObstacle(null),
    contactNote,
  };
}
