import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, EntryCard, orderBadge } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { useUnreadCount } from '@/src/hooks/useUnreadChats';
import { formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { IconLine } from './IconLine';

export function PlannedVisitCard({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, underWay, finished, cancelledByOperator } = visit;
  const unread = useUnreadCount(order.id);
  return (
    <EntryCard
      edge={underWay}
      tone="warning"
      title={order.itemName}
      badge={orderBadge(cancelledByOperator ? 'cancelled' : progress.state)}
      time={formatTimeSpan(order.requestedAt, order.durationMin)}
      cents={order.feeCents}
      onPress={() => router.push(`/visit/${order.id}`)}
    >
      <IconLine icon="user" text={order.patientName} />
      <IconLine icon="map-marker" text={order.address} />
      {progress.cannotFinish && !finished && <IconLine icon="exclamation-circle" text={words.hall.visits.givenUp} />}
      {unread > 0 && (
        <Inline>
          <Badge tone="danger" label={words.conversations.chat.unread(unread)} />
        </Inline>
      )}
    </EntryCard>
  );
}
