import { formatYuan, type Consultation } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Card } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

import { STATE_TONES } from './stateTones';

const { chat, consultation: wording } = words.conversations;

export function ConsultationCard({
  consultation,
  unread,
}: {
  consultation: Consultation;
  unread?: number;
}): ReactElement {
  const { id, state, patientName, itemName, requestedAt, closedAt, feeCents } = consultation;
  return (
    <Card onPress={() => router.push(`/consultation/${id}`)}>
      <Inline wrap gap="sm" align="flex-start" justify="space-between">
        <AppText variant="heading">{patientName}</AppText>
        {unread ? (
          <Badge tone="offer" label={chat.unread(unread)} />
        ) : (
          <Badge tone={STATE_TONES[state]} label={wording.state[state]} />
        )}
      </Inline>
      <AppText color="secondary">{itemName}</AppText>
      <Inline wrap gap="sm" justify="space-between">
        <AppText variant="label" color="secondary">
          {formatDayAndTime(closedAt ?? requestedAt)}
        </AppText>
        <AppText variant="strong" color="money">
          {formatYuan(feeCents)}
        </AppText>
      </Inline>
    </Card>
  );
}
