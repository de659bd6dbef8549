import type { CallSignal, IceCandidate, SessionDescription } from '../schemas';

export type PeerSignal = Omit<CallSignal, 'roomToken'>;

/** The part of `RTCPeerConnection` that browsers and react-native-webrtc have in common. */
export interface VoicePeer {
  readonly connectionState: string;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: IceCandidate | null }) => void): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

export interface Negotiation {
  offer: () => Promise<void>;
  /** Takes one signal at a time. */
  receive: (signal: PeerSignal) => Promise<void>;
}

export function negotiate(peer: VoicePeer, send: (signal: PeerSignal) => void): Negotiation {
  // A candidate can overtake the description on its way between two servers.
  const waiting: IceCandidate[] = [];
  let knowsOtherSide = false;

  peer.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found?.candidate) return;
    send({ candidate: { candidate: found.candidate, sdpMid: found.sdpMid, sdpMLineIndex: found.sdpMLineIndex } });
  });

  async function describeSelf(type: SessionDescription['type']): Promise<void> {
    const { sdp = '' } = await (type === 'offer' ? peer.createOffer() : peer.createAnswer());
    await peer.setLocalDescription({ type, sdp });
    send({ description: { type, sdp } });
  }

  async function receive({ description, candidate }: PeerSignal): Promise<void> {
    if (candidate) waiting.push(candidate);
    if (description) {
      await peer.setRemoteDescription(description);
      knowsOtherSide = true;
      if (description.type === 'offer') await describeSelf('answer');
    }
    // One unusable candidate doesn't end the call: another may connect.
    if (knowsOtherSide) await Promise.allSettled(waiting.splice(0).map((next) => peer.addIceCandidate(next)));
  }

  return { offer: () => describeSelf('offer'), receive };
}
