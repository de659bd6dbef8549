import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordedContact } from '@/src/components/records/RecordedContact';
import { RecordedVisit } from '@/src/components/records/RecordedVisit';
import { RecordFacts } from '@/src/components/records/RecordFacts';
import { LoadStatus, ScreenFrame } from '@/src/components/shared';
import { useServiceRecord } from '@/src/hooks/useRecords';
import { words } from '@/src/i18n/words';

export default function ServiceRecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useServiceRecord(id);
  const record = lookup.data;
  return (
    <ScreenFrame back title={words.records.detail.title}>
      <LoadStatus of={lookup} />
      {record && (
        <>
          <RecordFacts record={record} />
          {record.order.kind === 'visit' && <RecordedVisit record={record} />}
          <RecordedContact record={record} />
        </>
      )}
    </ScreenFrame>
  );
}
