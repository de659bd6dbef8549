import type { ReactElement } from 'react';

import { Button } from '@/src/components/form/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Notice } from '@/src/components/shared/Notice';
import { Screen } from '@/src/components/shared/Screen';
import { WaitingCard } from '@/src/components/uploads/WaitingCard';
import { useObserved } from '@/src/hooks/useObserved';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { uploads } from '@/src/i18n/wording/uploads';
import { online } from '@/src/services/connection';
import { retryUploads } from '@/src/services/outbox/uploads';

export default function UploadsScreen(): ReactElement {
  const { visits, isLoading } = useOpenVisits();
  const isOnline = useObserved(online);
  const waiting = visits.filter((visit) => visit.waiting.length > 0);
  const hasWaiting = waiting.length > 0;
  return (
    <Screen title={uploads.title} footer={hasWaiting && <Button label={uploads.retryNow} onPress={retryUploads} />}>
      {hasWaiting && !isOnline && <Notice tone="warning" message={uploads.offline} />}
      {waiting.map((visit) => (
        <WaitingCard key={visit.order.id} visit={visit} />
      ))}
      {!hasWaiting && !isLoading && (
        <EmptyState icon="check" title={uploads.allUploaded} message={uploads.allUploadedHelp} />
      )}
    </Screen>
  );
}
