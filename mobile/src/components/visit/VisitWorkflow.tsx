import type { ReactElement } from 'react';

import { CareScreen } from '@/src/components/care/CareScreen';
import { Notice } from '@/src/components/shared';
import { UploadSummary } from '@/src/components/uploads/UploadSummary';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { HelpAction } from './HelpAction';
import { PatientCard } from './PatientCard';
import { StepsToService } from './StepsToService';
import { VisitOutcome } from './VisitOutcome';
import { VisitTimeline } from './VisitTimeline';

export function VisitWorkflow({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, cancelledByOperator } = visit;
  const { state } = progress;
  // Once she is with the patient, a cancellation by the operator doesn't keep her from recording care.
  const isCalledOff = cancelledByOperator && state !== 'arrived' && state !== 'in_service';
  if (isCalledOff || progress.cannotFinish || state === 'completed' || state === 'cancelled' || state === 'open') {
    return <VisitOutcome visit={visit} />;
  }
  if (state !== 'in_service') return <StepsToService visit={visit} state={state} />;
  return (
    <CareScreen
      visit={visit}
      headerAction={<HelpAction orderId={order.id} />}
      above={
        <>
          {cancelledByOperator && <Notice tone="danger" text={words.visit.outcome.careGiven} />}
          {order.notes ? <Notice tone="neutral" text={order.notes} /> : null}
        </>
      }
      below={
        <>
          <UploadSummary orderId={order.id} />
          <PatientCard order={order} />
          <VisitTimeline acceptedAt={order.acceptedAt} items={visit.timeline} />
        </>
      }
    />
  );
}
