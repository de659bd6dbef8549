import { formatYuan } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { OpenChatButton } from '@/src/components/chat/OpenChatButton';
import { Badge, Card } from '@/src/components/shared';
import { AppText, Column, Inline } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { ConsultationDetail } from '@/src/services/consultations';

import { CONSULTATION_TONES } from './stateTones';

const wording = words.conversations.consultation;

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="overline" color="secondary">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </Column>
  );
}

export function ConsultationFacts({ consultation, order }: ConsultationDetail): ReactElement {
  const { id, type, state, startedAt, summary } = consultation;
  const isCancelled = order.state === 'cancelled';
  const tone = isCancelled ? 'danger' : CONSULTATION_TONES[state];
  const badge = <Badge tone={tone} label={isCancelled ? words.common.orderState.cancelled : wording.state[state]} />;

  return (
    <>
      <Card edge icon="info-circle" label={wording.status} tone={tone} aside={badge}>
        <AppText variant="heading">{order.itemName}</AppText>
        {order.cancelledBy === 'operator' && <AppText>{wording.cancelledByOperator}</AppText>}
        <Inline wrap gap="xl" align="flex-start">
          <Fact label={wording.requested} value={formatDayAndTime(order.requestedAt)} />
          {startedAt && <Fact label={wording.started} value={formatDayAndTime(startedAt)} />}
          {!isCancelled && <Fact label={wording.fee} value={formatYuan(order.feeCents)} />}
        </Inline>
        {order.cancelReason && <Fact label={wording.reason} value={order.cancelReason} />}
      </Card>
      <Card icon="user" label={wording.patient} tone="service">
        <AppText variant="heading">{order.patientName}</AppText>
        <AppText color="secondary">{order.patientPhoneMasked}</AppText>
        {order.notes ? <AppText selectable>{order.notes}</AppText> : null}
        {type === 'phone' && state !== 'closed' && <OpenChatButton orderId={id} variant="secondary" />}
      </Card>
      {summary && (
        <Card icon="file-text" label={wording.summary} tone="success">
          <AppText selectable>{summary}</AppText>
        </Card>
      )}
    </>
  );
}
