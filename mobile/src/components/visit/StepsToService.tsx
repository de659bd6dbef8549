import { canReschedule, LIMITS } from '@home-nursing/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { TextBox } from '@/src/components/form';
import { Button, Notice } from '@/src/components/shared';
import { UploadSummary } from '@/src/components/uploads/UploadSummary';
import { AppText, Inline, type IconName } from '@/src/design-system';
import { useNextStep, type TapState } from '@/src/hooks/useNextStep';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { LocationNotice } from './LocationNotice';
import { NextStepButton } from './NextStepButton';
import { ObstacleSheet } from './ObstacleSheet';
import { PatientCard } from './PatientCard';
import { RescheduleSheet } from './RescheduleSheet';
import { RouteCard } from './RouteCard';
import { StageCard } from './StageCard';
import { VisitFrame } from './VisitFrame';
import { VisitTimeline } from './VisitTimeline';
import { WayOutSheet } from './WayOutSheet';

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
  const [sheet, setSheet] = useState<'reschedule' | 'cancel' | null>(null);
  const closeSheet = (): void => setSheet(null);

  // The button is pinned, so she could otherwise take the next step without seeing its advice.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [state]);

  const footer = (
    <>
      {step.problem && <Notice tone="danger" text={step.problem} />}
      <NextStepButton
        icon={ICONS[state]}
        label={wording.next[state]}
        busyLabel={state === 'en_route' ? wording.arrive.locating : undefined}
        busy={step.isBusy}
        onPress={step.take}
      />
    </>
  );

  return (
    <VisitFrame visit={visit} scrollRef={scroller} footer={footer}>
      {cancelledByOperator && <Notice tone="danger" text={wording.outcome.careGiven} />}
      <StageCard state={state}>
        <AppText color="secondary">{wording.hint[state]}</AppText>
      </StageCard>
      <LocationNotice isUnderWay={visit.underWay} />
      {state === 'en_route' && <RouteCard visit={visit} />}
      <PatientCard order={order} />
      {state === 'accepted' && (
        <TextBox
          label={wording.contactNote}
          value={step.contactNote.value ?? ''}
          onChangeText={step.contactNote.setValue}
          maxLength={LIMITS.noteLength}
        />
      )}
      {!cancelledByOperator && (
        <Inline wrap gap="sm">
          {canReschedule(state) && (
            <Button
              fill
              variant="plain"
              icon="calendar"
              label={wording.reschedule.open}
              onPress={() => setSheet('reschedule')}
            />
          )}
          <Button fill variant="plain" icon="ban" label={wording.cancel.open} onPress={() => setSheet('cancel')} />
        </Inline>
      )}
      {(state === 'contacted' || state === 'arrived') && <RouteCard visit={visit} />}
      <UploadSummary orderId={order.id} />
      <VisitTimeline acceptedAt={order.acceptedAt} items={visit.timeline} />
      {sheet === 'reschedule' && <RescheduleSheet visit={visit} onClose={closeSheet} />}
      {sheet === 'cancel' && <WayOutSheet way="cancel" orderId={order.id} onClose={closeSheet} />}
      <ObstacleSheet order={order} step={step} />
    </VisitFrame>
  );
}
