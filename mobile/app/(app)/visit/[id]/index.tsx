import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { LoadStatus, ScreenFrame } from '@/src/components/shared';
import { VisitWorkflow } from '@/src/components/visit/VisitWorkflow';
import { useVisit } from '@/src/hooks/useVisit';
import { words } from '@/src/i18n/words';
import { keepFixFresh } from '@/src/services/location/position';
import { RequestFailure } from '@/src/services/requestFailure';

const NOT_A_VISIT = new RequestFailure('refused', { code: 'not_found', message: 'Not a visit of hers.' });

export default function VisitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { visit, isLoading, failure, refresh } = useVisit(id);
  const hasStepsLeft = visit !== null && !visit.finished && !visit.progress.cannotFinish;
  // No step but Arrive waits for a position, so one is kept ready.
  useEffect(() => (hasStepsLeft ? keepFixFresh() : undefined), [hasStepsLeft]);

  if (visit) return <VisitWorkflow key={id} visit={visit} />;
  const problem = isLoading ? null : (failure ?? NOT_A_VISIT);
  return (
    <ScreenFrame back title={words.visit.title}>
      <LoadStatus of={{ data: undefined, savedAt: undefined, isOffline: false, failure: problem, refresh }} />
    </ScreenFrame>
  );
}
