import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { formatTimeSpan } from '@/src/i18n/dates';
import type { VisitView } from '@/src/services/outbox/visitView';

import { IconLine, StateMark, TitleAndFee } from './cardParts';

export function PlannedVisitCard({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, underWay, cancelledByOperator } = visit;
  return (
    <Card edge={underWay} tone="warning" onPress={() => router.push(`/visit/${order.id}`)}>
      <TitleAndFee title={order.itemName} feeCents={order.feeCents} />
      <IconLine icon="clock-o" text={formatTimeSpan(order.requestedAt, order.durationMin)} />
      <IconLine icon="user" text={order.patientName} />
      <IconLine icon="map-marker" text={order.address} />
      <Inline>
        <StateMark state={cancelledByOperator ? 'cancelled' : progress.state} />
      </Inline>
    </Card>
  );
}
