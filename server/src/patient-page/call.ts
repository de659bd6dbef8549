import {
  CONVERSATION_LIMITS,
  formatCallLength,
  startVoiceCall,
  type CallEnd,
  type CallEnding,
  type CallRoom,
  type IceServer,
  type VoiceCall,
  type VoiceCallState,
  type VoiceLine,
} from '@home-nursing/domain';

import { byId, setText } from './dom';
import { REPLY_TIMEOUT_MS, socket } from './link';
import { setRinging } from './ringer';
import { paintInEachLanguage, say } from './wording';

let room: CallRoom | null = null;
let call: VoiceCall | null = null;
let state: VoiceCallState | null = null;

async function openLine(iceServers: IceServer[]): Promise<VoiceLine> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const peer = new RTCPeerConnection({ iceServers });
  stream.getTracks().forEach((track) => peer.addTrack(track, stream));
  peer.addEventListener('track', ({ track }) => (byId<HTMLAudioElement>('voice').srcObject = new MediaStream([track])));
  return { peer, microphone: stream.getTracks() };
}

function paint(): void {
  const phase = state?.phase;
  byId('call').hidden = !state;
  setRinging(phase === 'ringing');
  if (!state) return;
  setText(byId('call-status'), say(state.phase === 'ended' ? (state.ending ?? 'hung_up') : state.phase));
  const talkedMs = state.connectedAt && !state.ending ? Date.now() - state.connectedAt : null;
  setText(byId('call-length'), talkedMs === null ? '' : formatCallLength(talkedMs));
  setText(byId('mute'), say(state.muted ? 'unmute' : 'mute'));
  byId('answer').hidden = byId('decline').hidden = phase !== 'ringing';
  byId('mute').hidden = byId('hang-up').hidden = phase === 'ringing' || phase === 'ended';
  byId('dismiss').hidden = phase !== 'ended';
}

function show(next: VoiceCallState | null): void {
  state = next;
  paint();
}

function showPhase(phase: VoiceCallState['phase'], ending: CallEnding | null = null): void {
  show({ phase, ending, muted: false, connectedAt: null });
}

function hearEnd(end: CallEnd): void {
  if (end.roomToken !== room?.roomToken) return;
  if (call) return call.hearEnd(end);
  room = null;
  showPhase('ended', end.outcome === 'hung_up' ? 'unanswered' : end.outcome);
}

function ring(next: CallRoom): void {
  if (next.roomToken === room?.roomToken) return;
  call?.hangUp();
  call = null;
  room = next;
  showPhase('ringing');
  // Her phone may die while it rings, and then nobody says that the call is over.
  setTimeout(() => {
    if (state?.phase === 'ringing') hearEnd({ roomToken: next.roomToken, outcome: 'unanswered' });
  }, CONVERSATION_LIMITS.ringSeconds * 1000);
}

async function answer(answered: CallRoom): Promise<void> {
  const { roomToken } = answered;
  showPhase('connecting');
  const reply = await socket
    .timeout(REPLY_TIMEOUT_MS)
    .emitWithAck('call:answer', { roomToken })
    .catch(() => null);
  if (room !== answered) return;
  if (!reply || 'error' in reply) return hearEnd({ roomToken, outcome: 'failed' });
  call = startVoiceCall({
    party: 'patient',
    room: answered,
    openLine,
    sendSignal: (signal) => socket.emit('call:signal', signal),
    sendConnected: (connected) => socket.emit('call:connected', connected),
    sendEnd: (end) => socket.emit('call:end', end),
    onChange: show,
  });
}

function endFromHere(outcome: 'declined' | 'hung_up'): void {
  if (call) return call.hangUp();
  if (!room) return;
  socket.emit('call:end', { roomToken: room.roomToken, outcome });
  room = null;
  show(null);
}

export function hangUp(): void {
  endFromHere('hung_up');
}

export function setUpCalls(): void {
  socket.on('call:ringing', ring);
  socket.on('call:signal', (signal) => call?.hearSignal(signal));
  socket.on('call:ended', hearEnd);
  socket.on('call:answered', ({ roomToken }) => {
    if (roomToken !== room?.roomToken || state?.phase !== 'ringing') return;
    room = null;
    show(null);
  });

  byId('answer').addEventListener('click', () => room && void answer(room));
  byId('decline').addEventListener('click', () => endFromHere('declined'));
  byId('hang-up').addEventListener('click', hangUp);
  byId('mute').addEventListener('click', () => call?.setMuted(!state?.muted));
  byId('dismiss').addEventListener('click', () => show(null));
  window.addEventListener('pagehide', () => call?.hangUp());

  setInterval(paint, 1000);
  paintInEachLanguage(paint);
}
