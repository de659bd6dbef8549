import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Card } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { useUnreadCount } from '@/src/hooks/useUnreadChats';
import { formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { IconLine, StateMark, TimeAndFee, TitleAndMark } from './cardParts';

export function PlannedVisitCard({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, underWay, finished, cancelledByOperator } = visit;
  const unread = useUnreadCount(order.id);
  return (
    <Card edge={underWay} tone="warning" onPress={() => router.navigate(`/visit/${order.id}`)}>
      <TitleAndMark title={order.itemName}>
        <StateMark state={cancelledByOperator ? 'cancelled' : progress.state} />
      </TitleAndMark>
      <IconLine icon="user" text={order.patientName} />
      <IconLine icon="map-marker" text={order.address} />
      {progress.cannotFinish && !finished && <IconLine icon="exclamation-circle" text={words.hall.visits.givenUp} />}
      {unread > 0 && (
        <Inline>
          <Badge tone="danger" label={words.conversations.chat.unread(unread)} />
        </Inline>
      )}
      <TimeAndFee time={formatTimeSpan(order.requestedAt, order.durationMin)} feeCents={order.feeCents} />
    </Card>
  );
}
