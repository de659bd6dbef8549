import type { Consultation } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenChatButton } from '@/src/components/chat/OpenChatButton';
import { Button } from '@/src/components/shared';
import { words } from '@/src/i18n/words';

import { EndingButton } from './EndingButton';

const { call, consultation: wording } = words.conversations;

/** The pinned bar: the chat or call that the patient ordered, and Close once that has begun. */
export function ConsultationActions({ consultation }: { consultation: Consultation }): ReactElement {
  const { id, type, state } = consultation;
  if (state === 'closed') {
    return <Button large label={wording.viewRecord} onPress={() => router.push(`/record/${id}`)} />;
  }
  return (
    <>
      {state === 'active' && <EndingButton consultation={consultation} ending="close" />}
      {type === 'text' ? (
        <OpenChatButton large orderId={id} variant="primary" />
      ) : (
        <Button large icon="phone" label={call.start} onPress={() => router.push(`/call/${id}`)} />
      )}
    </>
  );
}
