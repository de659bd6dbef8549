import { act } from '@testing-library/react-native';

export const voice = {
  microphonePermitted: true,
  /** Every connection and microphone track that the app has opened, oldest first. */
  connections: [],
  tracks: [],
  /** Moves the newest connection to 'connected', 'disconnected' or 'failed'. */
  setConnectionState: (state) => act(async () => voice.connections.at(-1).changeState(state)),
  reset: () => void Object.assign(voice, { microphonePermitted: true, connections: [], tracks: [] }),
};

/** Negotiates as a real connection does, and carries no sound. */
class PeerConnection extends EventTarget {
  connectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  candidates = [];

  constructor(configuration) {
    super();
    this.configuration = configuration;
    voice.connections.push(this);
  }

  addTrack = jest.fn();
  createOffer = async () => ({ type: 'offer', sdp: 'v=0\r\n' });
  createAnswer = async () => ({ type: 'answer', sdp: 'v=0\r\n' });
  setLocalDescription = async (description) => void (this.localDescription = description);
  setRemoteDescription = async (description) => void (this.remoteDescription = description);
  addIceCandidate = async (candidate) => void this.candidates.push(candidate);
  close = () => void (this.connectionState = 'closed');

  changeState(state) {
    this.connectionState = state;
    const event = new Event('connectionstatechange');
    this.onconnectionstatechange?.(event);
    this.dispatchEvent(event);
  }
}

async function getUserMedia() {
  if (!voice.microphonePermitted) throw Object.assign(new Error('Permission denied'), { name: 'SecurityError' });
  const track = { kind: 'audio', enabled: true, readyState: 'live', stop: () => void (track.readyState = 'ended') };
  voice.tracks.push(track);
  return { getTracks: () => [track], getAudioTracks: () => [track], release: track.stop };
}

export const webrtcModule = { RTCPeerConnection: PeerConnection, mediaDevices: { getUserMedia } };
