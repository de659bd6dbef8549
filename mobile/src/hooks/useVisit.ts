import { useCallback, useEffect, useState } from 'react';

import { myVisits } from '@/src/services/outbox/myVisits';
import { refreshVisit } from '@/src/services/outbox/uploads';
import type { VisitView } from '@/src/services/outbox/visitView';
import { drawLater } from '@/src/utils/drawLater';

import { useObservedLater } from './useObserved';

export interface VisitLookup {
  /** Null when it isn't on this phone: still loading, out of reach (see `failure`), or not a visit of hers. */
  visit: VisitView | null;
  isLoading: boolean;
  /** Why the last fetch of the server's record failed, or null. A visit on the phone works regardless. */
  failure: unknown;
  refresh: () => void;
}

/** One visit, straight from the phone. The server's record is fetched behind it. */
export function useVisit(orderId: string): VisitLookup {
  const visit = useObservedLater(myVisits)?.find(({ order }) => order.id === orderId) ?? null;
  const [fetched, setFetched] = useState<{ orderId: string; failure: unknown }>();

  const refresh = useCallback(() => {
    // Later, like the visit itself, or the end of loading could be drawn before the visit.
    const finish = (failure: unknown): void => drawLater(() => setFetched({ orderId, failure }));
    refreshVisit(orderId).then(() => finish(null), finish);
  }, [orderId]);
  useEffect(refresh, [refresh]);

  const outcome = fetched?.orderId === orderId ? fetched : undefined;
  return { visit, isLoading: !visit && !outcome, failure: outcome?.failure ?? null, refresh };
}
