import type { ReactElement } from 'react';

import { Card } from '@/src/components/shared/Card';
import { AppText, Column, Inline } from '@/src/design-system';
import { formatDayAndTime, formatTime } from '@/src/i18n/dates';
import type { VisitView } from '@/src/services/outbox/visitView';

import { nameOfItem } from './describeUpload';
import { RefusalChoices } from './RefusalChoices';
import { SyncMark } from './SyncMark';

/** What waits on one visit, in the order that she recorded it. */
export function WaitingCard({ visit: { order, waiting } }: { visit: VisitView }): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading">{order.patientName}</AppText>
        <AppText color="secondary">{`${order.itemName} · ${formatDayAndTime(order.requestedAt)}`}</AppText>
      </Column>
      {waiting.map((entry) => (
        <Column key={entry.item.id} gap="sm">
          <Inline justify="space-between" gap="xs" wrap>
            <AppText variant="strong">{`${formatTime(entry.item.at)} ${nameOfItem(entry.item)}`}</AppText>
            <SyncMark state={entry} />
          </Inline>
          {entry.refusal && <RefusalChoices orderId={order.id} refused={entry} />}
        </Column>
      ))}
    </Card>
  );
}
