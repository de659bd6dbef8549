import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { myVisits } from '@/src/services/outbox/myVisits';
import { refreshVisit } from '@/src/services/outbox/uploads';
import type { VisitView } from '@/src/services/outbox/visitView';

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
  const find = (): VisitView | null => myVisits.get()?.find(({ order }) => order.id === orderId) ?? null;
  const visit = useSyncExternalStore(myVisits.subscribe, find, find);
  const [fetched, setFetched] = useState<{ orderId: string; failure: unknown }>();

  const refresh = useCallback(() => {
    refreshVisit(orderId).then(
      () => setFetched({ orderId, failure: null }),
      (failure: unknown) => setFetched({ orderId, failure }),
    );
  }, [orderId]);
  useEffect(refresh, [refresh]);

  const outcome = fetched?.orderId === orderId ? fetched : undefined;
  return { visit, isLoading: !visit && !outcome, failure: outcome?.failure ?? null, refresh };
}
