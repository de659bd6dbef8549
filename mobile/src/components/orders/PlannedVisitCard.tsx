import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/src/components/shared';
import { formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { IconLine, StateMark, TimeAndFee, TitleAndMark } from './cardParts';

export function PlannedVisitCard({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, underWay, finished, cancelledByOperator } = visit;
  return (
    <Card edge={underWay} tone="warning" onPress={() => router.push(`/visit/${order.id}`)}>
      <TitleAndMark title={order.itemName}>
        <StateMark state={cancelledByOperator ? 'cancelled' : progress.state} />
      </TitleAndMark>
      <IconLine icon="user" text={order.patientName} />
      <IconLine icon="map-marker" text={order.address} />
      {progress.cannotFinish && !finished && <IconLine icon="exclamation-circle" text={words.hall.visits.givenUp} />}
      <TimeAndFee time={formatTimeSpan(order.requestedAt, order.durationMin)} feeCents={order.feeCents} />
    </Card>
  );
}
