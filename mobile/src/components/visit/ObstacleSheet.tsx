import type { Order } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Notice, Sheet } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import type { NextStep } from '@/src/hooks/useNextStep';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import { stepHere } from '@/src/services/care';

import { LocationNotice } from './LocationNotice';
import { NoteForm } from './NoteForm';

const { arrive, depart, distance } = words.visit;

/** Says why the next step wasn't taken, and offers the way on. */
export function ObstacleSheet({ order, step }: { order: Order; step: NextStep }): ReactElement | null {
  const { obstacle, dismiss } = step;
  if (!obstacle) return null;
  switch (obstacle.kind) {
    case 'other_visit':
      return (
        <Sheet title={depart.busyTitle} onClose={dismiss}>
          <AppText>{depart.busy}</AppText>
          <Button
            large
            label={depart.openOther}
            onPress={() => {
              dismiss();
              router.push(`/visit/${obstacle.orderId}`);
            }}
          />
        </Sheet>
      );
    case 'early':
      return (
        <Sheet title={depart.earlyTitle} onClose={dismiss}>
          <AppText>{depart.early(formatDayAndTime(order.requestedAt))}</AppText>
          <Button large label={depart.anyway} onPress={step.departAnyway} />
          <Button large variant="secondary" label={depart.notYet} onPress={dismiss} />
        </Sheet>
      );
    case 'not_at_door': {
      const { distanceM } = obstacle;
      return (
        <Sheet title={arrive.title} onClose={dismiss}>
          <Notice tone="danger" text={distanceM === null ? arrive.noFix : arrive.tooFar(distance(distanceM))}>
            <Button variant="plain" icon="refresh" label={arrive.again} busy={step.isBusy} onPress={step.take} />
          </Notice>
          <LocationNotice isUnderWay />
          <AppText color="secondary">{arrive.explain}</AppText>
          <NoteForm
            orderId={order.id}
            draftName="override-note"
            presets={arrive.presets}
            submitLabel={arrive.override}
            onSubmit={(overrideNote, record) => record(stepHere({ step: 'arrive', payload: { overrideNote } }))}
            onDone={dismiss}
          />
        </Sheet>
      );
    }
  }
}
