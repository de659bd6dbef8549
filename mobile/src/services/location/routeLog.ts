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
  const points = fixes.flatMap(({ lat, lng, takenAt }) => {
    if (Math.abs(takenAt - lastLoggedAt) < POINT_EVERY_MS) return [];
    lastLoggedAt = takenAt;
    return [{ lat, lng, at: new Date(takenAt).toISOString() }];
  });
  if (points.length > 0) await recordOnVisit(nurseId, visit.order.id, { type: 'route', points });
}
