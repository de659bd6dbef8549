import { formatYuan, type ServiceRecord } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Badge, Card, FactRow, Notice, STATE_TONES } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const { common } = words;
const wording = words.records.detail;

export function RecordFacts({ record: { order, earning, consultation } }: { record: ServiceRecord }): ReactElement {
  const tone = STATE_TONES[order.state];
  return (
    <>
      <Card edge tone={tone}>
        <Inline wrap gap="sm" align="flex-start" justify="space-between">
          <AppText variant="heading">{order.itemName}</AppText>
          <Badge tone={tone} label={common.orderState[order.state]} />
        </Inline>
        {order.cancelledBy && (
          <Notice tone="danger" text={`${wording.cancelledBy[order.cancelledBy]} · ${order.cancelReason}`} />
        )}
        <FactRow label={wording.patient} value={order.patientName} />
        {order.address ? <FactRow label={wording.address} value={order.address} /> : null}
        <FactRow label={wording.appointment} value={formatDayAndTime(order.requestedAt)} />
        {consultation?.startedAt && (
          <FactRow label={wording.started} value={formatDayAndTime(consultation.startedAt)} />
        )}
        {order.endedAt && <FactRow label={wording.ended} value={formatDayAndTime(order.endedAt)} />}
        {earning && (
          <FactRow
            label={wording.earning}
            value={`${formatYuan(earning.amountCents)} · ${common.earningState[earning.state]}`}
          />
        )}
      </Card>
      {order.notes ? (
        <Card icon="sticky-note" label={wording.notes}>
          <AppText selectable>{order.notes}</AppText>
        </Card>
      ) : null}
      {consultation?.summary ? (
        <Card icon="file-text" tone="service" label={wording.summary}>
          <AppText selectable>{consultation.summary}</AppText>
        </Card>
      ) : null}
    </>
  );
}
