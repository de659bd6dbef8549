import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, Notice, Placeholder, ScreenFrame } from '@/src/components/shared';
import { UnsentChats } from '@/src/components/uploads/UnsentChats';
import { WaitingCard } from '@/src/components/uploads/WaitingCard';
import { useShowToast, type ShowToast } from '@/src/context/ToastContext';
import { useObserved } from '@/src/hooks/useObserved';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { uploads } from '@/src/i18n/wording/uploads';
import { unsentMessages } from '@/src/services/chat/unsentMessages';
import { online, requestCatchUp } from '@/src/services/connection';
import { probeServer } from '@/src/services/connectionWatch';

async function retryNow(showToast: ShowToast): Promise<void> {
  requestCatchUp();
  await probeServer();
  if (!online.get()) showToast(uploads.stillOffline, { tone: 'warning' });
}

export default function UploadsScreen(): ReactElement {
  const showToast = useShowToast();
  const { visits, isLoading } = useOpenVisits();
  const messages = useObserved(unsentMessages);
  const isOnline = useObserved(online);
  const retry = useMutation({ mutationFn: () => retryNow(showToast) });
  const waiting = visits.filter((visit) => visit.waiting.length > 0);
  const hasWaiting = waiting.length > 0 || messages.length > 0;
  // Only her choice moves a refused item on, so Retry now would do nothing for it.
  const mayRetry = messages.some(({ refusal }) => !refusal) || waiting.some((visit) => !visit.waiting[0]?.refusal);
  return (
    <ScreenFrame
      back
      title={uploads.title}
      footer={
        mayRetry && <Button large label={uploads.retryNow} busy={retry.isPending} onPress={() => retry.mutate()} />
      }
    >
      {hasWaiting && !isOnline && <Notice tone="warning" text={uploads.offline} />}
      {waiting.map((visit) => (
        <WaitingCard key={visit.order.id} visit={visit} />
      ))}
      <UnsentChats messages={messages} />
      {!hasWaiting && !isLoading && (
        <Placeholder icon="check" title={uploads.allUploaded} help={uploads.allUploadedHelp} />
      )}
    </ScreenFrame>
  );
}
