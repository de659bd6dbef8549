import type { CallEnd, CallOutcome, CallRoom, CallSignal, IceServer, Party, RoomRef } from '../schemas';
import { CONVERSATION_LIMITS } from './limits';
import { negotiate, type Negotiation, type VoicePeer } from './negotiation';
import { createTimer } from './timer';

/** A peer connection that already carries the microphone, and plays what it receives. */
export interface VoiceLine {
  peer: VoicePeer;
  microphone: { enabled: boolean; stop: () => void }[];
  onClosed?: () => void;
}

export type CallEnding = CallOutcome | 'no_microphone';

export interface VoiceCallState {
  phase: 'ringing' | 'connecting' | 'connected' | 'interrupted' | 'ended';
  muted: boolean;
  connectedAt: number | null;
  ending: CallEnding | null;
}

export interface VoiceCallOptions {
  /** The nurse rings and waits. The patient, having answered, makes the offer. */
  party: Party;
  room: CallRoom;
  /** Rejects when there is no microphone to be had. */
  openLine: (iceServers: IceServer[]) => Promise<VoiceLine>;
  sendSignal: (signal: CallSignal) => void;
  sendConnected: (room: RoomRef) => void;
  sendEnd: (end: CallEnd) => void;
  onChange: (state: VoiceCallState) => void;
}

export interface VoiceCall {
  /** These two take the server's events, and ignore those of other rooms. */
  hearSignal: (signal: CallSignal) => void;
  hearEnd: (end: CallEnd) => void;
  setMuted: (muted: boolean) => void;
  hangUp: () => void;
}

function release(line: VoiceLine): void {
  line.microphone.forEach((track) => track.stop());
  line.peer.close();
  line.onClosed?.();
}

/** One side of a WebRTC call, from ringing to its end, which always gives the microphone back. */
export function startVoiceCall(options: VoiceCallOptions): VoiceCall {
  const { roomToken, iceServers } = options.room;
  const deadline = createTimer();
  let state: VoiceCallState = { phase: 'ringing', muted: false, connectedAt: null, ending: null };
  let line: VoiceLine | undefined;
  let negotiation: Negotiation | undefined;

  function change(next: Partial<VoiceCallState>): void {
    if (state.ending) return;
    state = { ...state, ...next };
    line?.microphone.forEach((track) => (track.enabled = !state.muted));
    options.onChange(state);
  }

  function finish(ending: CallEnding): void {
    if (state.ending) return;
    deadline.stop();
    change({ phase: 'ended', ending });
    if (line) release(line);
  }

  function end(ending: CallEnding): void {
    if (state.ending) return;
    options.sendEnd({ roomToken, outcome: ending === 'no_microphone' ? 'failed' : ending });
    finish(ending);
  }

  function wait(phase: VoiceCallState['phase'], seconds: number, otherwise: CallOutcome): void {
    change({ phase });
    deadline.start(seconds * 1000, () => end(otherwise));
  }

  function followConnection({ connectionState }: VoicePeer): void {
    if (state.ending) return;
    if (connectionState === 'failed') end('failed');
    if (connectionState === 'disconnected') wait('interrupted', CONVERSATION_LIMITS.connectSeconds, 'failed');
    if (connectionState !== 'connected') return;
    deadline.stop();
    if (state.connectedAt === null) options.sendConnected({ roomToken });
    change({ phase: 'connected', connectedAt: state.connectedAt ?? Date.now() });
  }

  function adopt(opened: VoiceLine): void {
    // The call may have ended while the permission prompt was up.
    if (state.ending) return release(opened);
    line = opened;
    change({ muted: state.muted });
    opened.peer.addEventListener('connectionstatechange', () => followConnection(opened.peer));
    negotiation = negotiate(opened.peer, (signal) => options.sendSignal({ roomToken, ...signal }));
  }

  let work = options.openLine(iceServers).then(adopt, () => end('no_microphone'));

  function inTurn(step: () => Promise<void> | undefined): void {
    work = work.then(() => (state.ending ? undefined : step())).catch(() => end('failed'));
  }

  if (options.party === 'nurse') {
    wait('ringing', CONVERSATION_LIMITS.ringSeconds, 'unanswered');
  } else {
    wait('connecting', CONVERSATION_LIMITS.ringSeconds, 'failed');
    inTurn(() => negotiation?.offer());
  }

  return {
    hearSignal: (signal) => {
      if (signal.roomToken !== roomToken) return;
      if (state.phase === 'ringing') wait('connecting', CONVERSATION_LIMITS.connectSeconds, 'failed');
      inTurn(() => negotiation?.receive(signal));
    },
    hearEnd: (heard) => {
      if (heard.roomToken === roomToken) finish(heard.outcome);
    },
    setMuted: (muted) => change({ muted }),
    hangUp: () => end('hung_up'),
  };
}

/** `65_000` is `1:05`. */
export function formatCallLength(lengthMs: number): string {
  const seconds = Math.max(0, Math.floor(lengthMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
