import type { ReactElement } from 'react';

import { CareScreen } from '@/src/components/care/CareScreen';
import type { VisitView } from '@/src/services/outbox/visitView';

import { StepsToService } from './StepsToService';
import { VisitOutcome } from './VisitOutcome';

export function VisitWorkflow({ visit }: { visit: VisitView }): ReactElement {
  const { state, cannotFinish } = visit.progress;
  // Once she is with the patient, a cancellation by the operator doesn't keep her from recording care.
  const isCalledOff = visit.cancelledByOperator && state !== 'arrived' && state !== 'in_service';
  if (isCalledOff || cannotFinish || state === 'completed' || state === 'cancelled' || state === 'open') {
    return <VisitOutcome visit={visit} />;
  }
  return state === 'in_service' ? <CareScreen visit={visit} /> : <StepsToService visit={visit} state={state} />;
}
