import type { RecordSummary } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryCard, STATE_TONES } from '@/src/components/shared';
import { words } from '@/src/i18n/words';

export function RecordCard({ record }: { record: RecordSummary }): ReactElement {
  const { id, itemName, patientName, district, state, endedAt, requestedAt, feeCents } = record;
  return (
    <EntryCard
      title={itemName}
      badge={{ tone: STATE_TONES[state], label: words.common.orderState[state] }}
      detail={[patientName, district].filter(Boolean).join(' · ')}
      at={endedAt ?? requestedAt}
      // A cancelled order earns what the operator decides, if anything, and only its record says how much.
      cents={state === 'cancelled' ? undefined : feeCents}
      onPress={() => router.push(`/record/${id}`)}
    />
  );
}
