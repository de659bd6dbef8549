import { epochMs } from '@home-nursing/domain';

import { logError } from '@/src/logging/log';
import { myVisits } from '@/src/services/outbox/myVisits';
import { recordOnVisit } from '@/src/services/outbox/phoneOutbox';
import { session } from '@/src/services/session';

import type { Fix } from './fix';

export const POINT_EVERY_MS = 15_000;

let lastLoggedAt = 0;

/** Adds fixes to the route of the visit under way. With none under way they are dropped. */
export async function logRoute(fixes: readonly Fix[]): Promise<void> {
  const nurseId = session.get()?.nurseId;
  const visit = myVisits.get()?.find(({ underWay }) => underWay);
  if (!nurseId || !visit) return;
  const departure = visit.timeline.find((item) => item.type === 'step' && item.input.step === 'depart');
  const points = fixes.flatMap(({ lat, lng, takenAt }) => {
    // Tracking may open with the phone's last known position, from wherever she was before.
    if (departure && takenAt < epochMs(departure.at)) return [];
    if (Math.abs(takenAt - lastLoggedAt) < POINT_EVERY_MS) return [];
    lastLoggedAt = takenAt;
    return [{ lat, lng, at: new Date(takenAt).toISOString() }];
  });
  if (points.length > 0) await recordOnVisit(nurseId, visit.order.id, { type: 'route', points });
}

/** For a listener, which has nobody to tell of a failure. */
export function logFix(fix: Fix | null): void {
  if (fix) logRoute([fix]).catch((error: unknown) => logError('route not saved', error));
}
