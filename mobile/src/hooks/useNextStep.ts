import { ARRIVAL_RADIUS_M, epochMs, HOUR_MS, metresBetween } from '@home-nursing/domain';
import { useState } from 'react';

import { stepHere } from '@/src/services/care';
import { waitForPreciseFix } from '@/src/services/location/position';
import { askToTrack } from '@/src/services/location/tracking';
import { planOf } from '@/src/services/outbox/items';
import { myVisits } from '@/src/services/outbox/myVisits';
import type { VisitView } from '@/src/services/outbox/visitView';
import { buzz } from '@/src/utils/haptics';

import { useDraft, type Draft } from './useDraft';
import { useRecorder } from './useRecorder';

const EARLY_MS = 3 * HOUR_MS;

/** The states in which one tap takes the next step. */
export type TapState = 'accepted' | 'contacted' | 'en_route' | 'arrived';

export type Obstacle =
  { kind: 'other_visit'; orderId: string } | { kind: 'early' } | { kind: 'not_at_door'; distanceM: number | null };

export interface NextStep {
  take: () => void;
  departAnyway: () => void;
  isBusy: boolean;
  problem: string | null;
  obstacle: Obstacle | null;
  dismiss: () => void;
  contactNote: Draft<string>;
}

export function useNextStep({ order }: VisitView, state: TapState): NextStep {
  const { isBusy, problem, attempt, record } = useRecorder(order.id);
  const contactNote = useDraft<string>(order.id, 'contact-note');
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  async function confirm(): Promise<void> {
    const payload = { outcome: 'confirmed' as const, note: contactNote.value?.trim() || undefined };
    await record(stepHere({ step: 'contact', payload }));
    if (contactNote.value !== null) contactNote.setValue(null);
  }

  async function depart(mayBeEarly = false): Promise<void> {
    const underWay = myVisits.get()?.find((visit) => visit.underWay);
    if (underWay) return setObstacle({ kind: 'other_visit', orderId: underWay.order.id });
    if (!mayBeEarly && epochMs(order.requestedAt) - Date.now() > EARLY_MS) return setObstacle({ kind: 'early' });
    setObstacle(null);
    await record(stepHere({ step: 'depart', payload: {} }));
    void askToTrack();
  }

  async function arrive(): Promise<void> {
    const fix = await waitForPreciseFix();
    const distanceM = fix && metresBetween(fix, planOf({ order }).address);
    if (distanceM !== null && distanceM <= ARRIVAL_RADIUS_M) {
      setObstacle(null);
      return record({ type: 'step', step: 'arrive', payload: {}, fix });
    }
    buzz('error');
    setObstacle({ kind: 'not_at_door', distanceM });
  }

  const steps: Record<TapState, () => Promise<void>> = {
    accepted: confirm,
    contacted: depart,
    en_route: arrive,
    arrived: () => record(stepHere({ step: 'start', payload: {} })),
  };

  return {
    take: () => attempt(steps[state]),
    departAnyway: () => attempt(() => depart(true)),
    isBusy,
    problem,
    obstacle,
    dismiss: () => setObstacle(null),
    contactNote,
  };
}
