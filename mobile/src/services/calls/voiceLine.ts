import type { IceServer, VoiceLine, VoicePeer } from '@home-nursing/domain';

/** The library plays the other side's audio by itself. */
export async function openVoiceLine(iceServers: IceServer[]): Promise<VoiceLine> {
  // Loaded here, since importing it starts the whole native WebRTC stack.
  const { mediaDevices, RTCPeerConnection } = await import('react-native-webrtc');
  const stream = await mediaDevices.getUserMedia({ audio: true });
  const peer = new RTCPeerConnection({ iceServers });
  stream.getTracks().forEach((track) => peer.addTrack(track, stream));
  return {
    peer: peer as unknown as VoicePeer,
    microphone: stream.getTracks(),
    // Stopping a track only silences it here. The system has the microphone back once the stream is released.
    onClosed: () => stream.release(),
  };
}
