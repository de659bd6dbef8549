import { canReschedule, LIMITS } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';

import { TextBox } from '@/src/components/form';
import { Button, Notice, ScreenFrame } from '@/src/components/shared';
import { UploadSummary } from '@/src/components/uploads/UploadSummary';
import type { IconName } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';
import { testIds } from '@/src/testing/testIds';

import { CancelAction } from './CancelAction';
import { HelpAction } from './HelpAction';
import { LocationNotice } from './LocationNotice';
import { ObstacleSheet } from './ObstacleSheet';
import { PatientCard } from './PatientCard';
import { RescheduleSheet } from './RescheduleSheet';
import { RouteCard } from './RouteCard';
import { StageCard } from './StageCard';
import { useNextStep, type TapState } from './useNextStep';
import { VisitTimeline } from './VisitTimeline';

const wording = words.visit;
const ICONS: Record<TapState, IconName> = {
  accepted: 'check',
  contacted: 'location-arrow',
  en_route: 'map-marker',
  arrived: 'play',
};

/** From the first call to Start service, with one large button for the next step. */
export function StepsToService({ visit, state }: { visit: VisitView; state: TapState }): ReactElement {
  const { order, cancelledByOperator } = visit;
  const step = useNextStep(visit, state);
  const [isRescheduling, setRescheduling] = useState(false);
  const hasDeparted = state === 'en_route' || state === 'arrived';

  const footer = (
    <>
      {step.problem && <Notice tone="danger" text={step.problem} />}
      <Button
        large
        testID={testIds.nextStep}
        icon={ICONS[state]}
        label={step.isBusy && state === 'en_route' && !step.isSettling ? wording.arrive.locating : wording.next[state]}
        busy={step.isBusy}
        disabled={step.isSettling}
        onPress={step.take}
      />
    </>
  );

  return (
    <ScreenFrame
      back
      title={order.patientName}
      subtitle={order.itemName}
      action={hasDeparted && <HelpAction orderId={order.id} />}
      footer={footer}
    >
      {cancelledByOperator && <Notice tone="danger" text={wording.outcome.careGiven} />}
      <StageCard state={state} />
      {hasDeparted && <LocationNotice />}
      <UploadSummary orderId={order.id} />
      <PatientCard order={order} />
      {state === 'accepted' && (
        <TextBox
          label={wording.contactNote}
          value={step.contactNote.value ?? ''}
          onChangeText={step.contactNote.setValue}
          maxLength={LIMITS.noteLength}
        />
      )}
      {canReschedule(state) && (
        <Button variant="plain" icon="calendar" label={wording.reschedule.open} onPress={() => setRescheduling(true)} />
      )}
      {state !== 'accepted' && <RouteCard visit={visit} />}
      <VisitTimeline acceptedAt={order.acceptedAt} items={visit.timeline} />
      {!cancelledByOperator && <CancelAction orderId={order.id} />}
      {isRescheduling && <RescheduleSheet visit={visit} onClose={() => setRescheduling(false)} />}
      <ObstacleSheet order={order} step={step} />
    </ScreenFrame>
  );
}
