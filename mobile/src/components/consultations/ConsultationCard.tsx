import type { Consultation } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryCard } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

import { CONSULTATION_TONES } from './stateTones';

const { chat, consultation: wording } = words.conversations;

interface ConsultationCardProps {
  consultation: Consultation;
  unread: number;
}

export function ConsultationCard({ consultation, unread }: ConsultationCardProps): ReactElement {
  const { id, state, patientName, itemName, requestedAt, closedAt, feeCents } = consultation;
  return (
    <EntryCard
      title={patientName}
      badge={
        unread > 0
          ? { tone: 'danger', label: chat.unread(unread) }
          : { tone: CONSULTATION_TONES[state], label: wording.state[state] }
      }
      time={formatDayAndTime(closedAt ?? requestedAt)}
      cents={feeCents}
      onPress={() => router.push(`/consultation/${id}`)}
    >
      <AppText color="secondary">{itemName}</AppText>
    </EntryCard>
  );
}
