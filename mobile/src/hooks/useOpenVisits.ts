import { useMemo } from 'react';

import { myVisits } from '@/src/services/outbox/myVisits';
import { refreshVisits, visitsRefresh, type RefreshState } from '@/src/services/outbox/uploads';
import type { VisitView } from '@/src/services/outbox/visitView';

import { useObservedLater } from './useObserved';

export interface OpenVisits extends RefreshState {
  /** Soonest first: the unfinished ones, those with uploads waiting, and for a day those that the operator cancelled. */
  visits: VisitView[];
  underWay: VisitView | null;
  /** Nothing can be shown yet, not even that there are none. */
  isLoading: boolean;
  refresh: () => Promise<void>;
}

export function useOpenVisits(): OpenVisits {
  const all = useObservedLater(myVisits);
  const state = useObservedLater(visitsRefresh);
  return useMemo(() => {
    const visits = (all ?? []).filter(
      (visit) => !visit.finished || visit.cancelledByOperator || visit.waiting.length > 0,
    );
    return {
      ...state,
      visits,
      underWay: visits.find((visit) => visit.underWay) ?? null,
      isLoading: visits.length === 0 && state.refreshedAt === null && state.failure === null,
      refresh: refreshVisits,
    };
  }, [all, state]);
}
