import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { Party } from '../../schemas';
import { formatCallLength, startVoiceCall, type VoiceCallState, type VoiceLine } from '../voiceCall';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const roomToken = 'room';
const offer = { roomToken, description: { type: 'offer', sdp: 'theirs' } } as const;

function callAs(party: Party, permission: Promise<void> = Promise.resolve()) {
  const listeners: Record<string, () => void> = {};
  const track = { enabled: true, stop: vi.fn() };
  const peer = {
    connectionState: 'new',
    createOffer: async () => ({ sdp: 'my offer' }),
    createAnswer: async () => ({ sdp: 'my answer' }),
    setLocalDescription: vi.fn(),
    setRemoteDescription: vi.fn(),
    addIceCandidate: vi.fn(),
    addEventListener: (type: string, listener: () => void) => (listeners[type] = listener),
    close: vi.fn(),
  };
  const sent = { sendSignal: vi.fn(), sendConnected: vi.fn(), sendEnd: vi.fn() };
  let state: VoiceCallState | undefined;
  const call = startVoiceCall({
    party,
    room: { roomToken, iceServers: [] },
    openLine: () => permission.then(() => ({ peer, microphone: [track] }) as VoiceLine),
    onChange: (next) => (state = next),
    ...sent,
  });
  const become = (connectionState: string) => {
    peer.connectionState = connectionState;
    listeners.connectionstatechange?.();
  };
  return { call, peer, track, become, state: () => state, ...sent };
}

const settle = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);

test('the patient offers, and the nurse answers the offer', async () => {
  const [patient, nurse] = [callAs('patient'), callAs('nurse')];
  await settle();
  expect(patient.sendSignal).toHaveBeenCalledWith({ roomToken, description: { type: 'offer', sdp: 'my offer' } });
  expect(nurse.sendSignal).not.toHaveBeenCalled();

  nurse.call.hearSignal(offer);
  await settle();
  expect(nurse.state()?.phase).toBe('connecting');
  expect(nurse.sendSignal).toHaveBeenCalledWith({ roomToken, description: { type: 'answer', sdp: 'my answer' } });
});

test('a candidate that overtakes the offer waits for it', async () => {
  const { call, peer } = callAs('nurse');
  call.hearSignal({ roomToken, candidate: { candidate: 'early' } });
  await settle();
  expect(peer.addIceCandidate).not.toHaveBeenCalled();
  call.hearSignal(offer);
  await settle();
  expect(peer.addIceCandidate).toHaveBeenCalledWith({ candidate: 'early' });
});

test('nobody answers for 45 seconds, and another room changes nothing', async () => {
  const { call, state, sendEnd, track } = callAs('nurse');
  call.hearSignal({ ...offer, roomToken: 'other' });
  call.hearEnd({ roomToken: 'other', outcome: 'declined' });
  await settle(44);
  expect(state()?.phase).toBe('ringing');
  await settle(1);
  expect(state()?.ending).toBe('unanswered');
  expect(sendEnd).toHaveBeenCalledExactlyOnceWith({ roomToken, outcome: 'unanswered' });
  expect(track.stop).toHaveBeenCalled();
});

test('an answered call that never connects fails', async () => {
  const { call, state } = callAs('nurse');
  call.hearSignal(offer);
  await settle(20);
  expect(state()?.ending).toBe('failed');
});

test('a call outlives a short break in the signal, but not a long one', async () => {
  const { become, state, sendConnected } = callAs('nurse');
  await settle();
  become('connected');
  become('disconnected');
  await settle(10);
  become('connected');
  await settle(600);
  expect(state()?.phase).toBe('connected');
  expect(sendConnected).toHaveBeenCalledOnce();
  become('disconnected');
  await settle(20);
  expect(state()?.ending).toBe('failed');
});

test('without a microphone the call ends and says why', async () => {
  const { state, sendEnd } = callAs('nurse', Promise.reject(new Error('denied')));
  await settle();
  expect(state()?.ending).toBe('no_microphone');
  expect(sendEnd).toHaveBeenCalledWith({ roomToken, outcome: 'failed' });
});

test('muting or hanging up during the permission prompt holds once the microphone opens', async () => {
  const [muted, ended] = [callAs('nurse'), callAs('nurse')];
  muted.call.setMuted(true);
  ended.call.hangUp();
  await settle();
  expect(muted.track.enabled).toBe(false);
  expect(ended.track.stop).toHaveBeenCalled();
  expect(ended.peer.close).toHaveBeenCalled();
});

test("a call's length reads as minutes and seconds", () => {
  expect([0, 65_000, 3_600_000].map(formatCallLength)).toEqual(['0:00', '1:05', '60:00']);
});
