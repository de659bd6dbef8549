import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, goBack } from '@/src/components/shared';
import type { CallControls } from '@/src/hooks/useCall';
import { words } from '@/src/i18n/words';
import { dial } from '@/src/services/calls/patientCall';

import { isUnderWay } from './callStatus';

const { call } = words.conversations;

export function CallActions({
  orderId,
  state,
  hangUp,
  setMuted,
  callAgain,
}: CallControls & { orderId: string }): ReactElement {
  if (isUnderWay(state)) {
    const muted = 'muted' in state && state.muted;
    return (
      <>
        <Button
          variant="secondary"
          icon={muted ? 'microphone-slash' : 'microphone'}
          label={muted ? call.unmute : call.mute}
          disabled={state.phase === 'requesting'}
          onPress={() => setMuted(!muted)}
        />
        <Button large variant="danger" icon="phone" label={call.hangUp} onPress={hangUp} />
      </>
    );
  }

  const mayHaveTalked = state.phase === 'dialled' || (state.phase === 'ended' && state.ending === 'hung_up');
  return (
    <>
      {state.phase === 'dialled' ? (
        <Button variant="secondary" icon="phone" label={call.dial} onPress={() => dial(state.maskedNumber)} />
      ) : (
        <Button variant="secondary" icon="phone" label={call.again} onPress={callAgain} />
      )}
      <Button
        large={!mayHaveTalked}
        variant={mayHaveTalked ? 'secondary' : 'primary'}
        icon="comments"
        label={call.chatInstead}
        onPress={() => router.dismissTo(`/chat/${orderId}`)}
      />
      {mayHaveTalked && <Button large label={call.done} onPress={goBack} />}
    </>
  );
}
