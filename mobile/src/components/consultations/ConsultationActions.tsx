import { formatYuan, type Consultation } from '@home-nursing/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { OpenChatButton } from '@/src/components/chat/OpenChatButton';
import { Button, showToast } from '@/src/components/shared';
import type { Ending } from '@/src/hooks/useConsultationEnding';
import { words } from '@/src/i18n/words';

import { EndingSheet } from './EndingSheet';

const { call, consultation: wording } = words.conversations;

export function ConsultationActions({
  consultation: { id, type, state, feeCents },
}: {
  consultation: Consultation;
}): ReactElement {
  const [asked, setAsked] = useState<Ending | null>(null);
  if (state === 'closed') return <Button label={wording.viewRecord} onPress={() => router.push(`/record/${id}`)} />;

  const ending = state === 'waiting' ? 'cancel' : 'close';
  return (
    <>
      <Button variant="secondary" label={wording.ending[ending].title} onPress={() => setAsked(ending)} />
      <OpenChatButton orderId={id} variant={type === 'text' ? 'primary' : 'secondary'} />
      {type === 'phone' && <Button icon="phone" label={call.start} onPress={() => router.push(`/call/${id}`)} />}
      {asked && (
        <EndingSheet
          id={id}
          ending={asked}
          onDismiss={() => setAsked(null)}
          onEnded={() => showToast(asked === 'close' ? wording.closed(formatYuan(feeCents)) : wording.cancelled)}
        />
      )}
    </>
  );
}
