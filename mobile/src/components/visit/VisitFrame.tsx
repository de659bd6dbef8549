import { isUnderWay } from '@home-nursing/domain';
import type { ComponentProps, ReactElement } from 'react';

import { ScreenFrame } from '@/src/components/shared';
import type { VisitView } from '@/src/services/outbox/visitView';

import { HelpAction } from './HelpAction';

type VisitFrameProps = Pick<ComponentProps<typeof ScreenFrame>, 'footer' | 'scrollRef' | 'children'> & {
  visit: VisitView;
};

/** Every screen of a visit names the patient, and has Help from Depart on. */
export function VisitFrame({ visit, ...frame }: VisitFrameProps): ReactElement {
  const { order, progress } = visit;
  // Also after she has given up, or the operator has cancelled: she may still be in danger.
  const hasHelp = isUnderWay({ ...progress, cannotFinish: false });
  return (
    <ScreenFrame
      {...frame}
      back
      title={order.patientName}
      subtitle={order.itemName}
      action={hasHelp && <HelpAction orderId={order.id} callsOnly={!visit.underWay} />}
    />
  );
}
