import type { ReactElement } from 'react';

import { Button, Notice, Placeholder, ScreenFrame } from '@/src/components/shared';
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
    <ScreenFrame
      back
      title={uploads.title}
      footer={hasWaiting && <Button label={uploads.retryNow} onPress={retryUploads} />}
    >
      {hasWaiting && !isOnline && <Notice tone="warning" text={uploads.offline} />}
      {waiting.map((visit) => (
        <WaitingCard key={visit.order.id} visit={visit} />
      ))}
      {!hasWaiting && !isLoading && (
        <Placeholder icon="check" title={uploads.allUploaded} help={uploads.allUploadedHelp} />
      )}
    </ScreenFrame>
  );
}
