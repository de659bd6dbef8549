import { startVoiceCall, type CallSession, type VoiceCall, type VoiceCallState } from '@home-nursing/domain';
import { openURL } from 'expo-linking';

import { logError } from '@/src/logging/log';
import { api } from '@/src/services/api';
import { refreshConversations } from '@/src/services/consultations';
import { realtime } from '@/src/services/realtime';

import { openVoiceLine } from './voiceLine';

export type CallState =
  | { phase: 'requesting' }
  | { phase: 'refused'; failure: unknown }
  | { phase: 'dialled'; maskedNumber: string }
  | VoiceCallState;

export type PatientCall = Pick<VoiceCall, 'hangUp' | 'setMuted'>;

/** The number stays on the screen, for a device that can't dial. */
export function dial(maskedNumber: string): void {
  const number = maskedNumber.replace(/[ ()-]/g, '').replace(/#/g, '%23');
  openURL(`tel:${number}`).catch((error: unknown) => logError('dialler not opened', error));
}

/** Calls the patient of an order, through a masked number or over WebRTC, as the server decides. */
export function callPatient(orderId: string, onChange: (state: CallState) => void): PatientCall {
  let voice: VoiceCall | undefined;
  let hungUp = false;

  function report(state: CallState): void {
    if (['refused', 'dialled', 'ended'].includes(state.phase)) subscriptions.forEach((unsubscribe) => unsubscribe());
    onChange(state);
  }

  function join(session: CallSession): VoiceCall | undefined {
    // A call starts a consultation that was waiting.
    void refreshConversations();
    if (hungUp) {
      if ('roomToken' in session) realtime.emit('call:end', { roomToken: session.roomToken, outcome: 'hung_up' });
      return undefined;
    }
    if ('maskedNumber' in session) {
      dial(session.maskedNumber);
      report({ phase: 'dialled', ...session });
      return undefined;
    }
    voice = startVoiceCall({
      party: 'nurse',
      room: session,
      openLine: openVoiceLine,
      sendSignal: (signal) => realtime.emit('call:signal', signal),
      sendConnected: (room) => realtime.emit('call:connected', room),
      sendEnd: (end) => realtime.emit('call:end', end),
      onChange: report,
    });
    return voice;
  }

  const joined = api.post<CallSession>('/calls', { orderId }).then(join, (failure: unknown) => {
    if (!hungUp) report({ phase: 'refused', failure });
    return undefined;
  });
  // On a slow network the patient's first events can come before the reply that names the room.
  const subscriptions = [
    realtime.on('call:signal', (signal) => void joined.then((call) => call?.hearSignal(signal))),
    realtime.on('call:ended', (end) => void joined.then((call) => call?.hearEnd(end))),
  ];

  return {
    setMuted: (muted) => voice?.setMuted(muted),
    hangUp: () => {
      hungUp = true;
      if (voice) voice.hangUp();
      else report({ phase: 'ended', ending: 'hung_up', muted: false, connectedAt: null });
    },
  };
}
