import type { RecordSummary } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryCard, orderBadge } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';

export function RecordCard({ record }: { record: RecordSummary }): ReactElement {
  const { id, itemName, patientName, district, state, endedAt, requestedAt, feeCents } = record;
  return (
    <EntryCard
      title={itemName}
      badge={orderBadge(state)}
      time={formatDayAndTime(endedAt ?? requestedAt)}
      // A cancelled order earns what the operator decides, if anything, and only its record says how much.
      cents={state === 'cancelled' ? undefined : feeCents}
      onPress={() => router.push(`/record/${id}`)}
    >
      <AppText color="secondary">{[patientName, district].filter(Boolean).join(' · ')}</AppText>
    </EntryCard>
  );
}
