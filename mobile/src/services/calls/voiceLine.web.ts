import type { IceServer, VoiceLine } from '@home-nursing/domain';

export async function openVoiceLine(iceServers: IceServer[]): Promise<VoiceLine> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const speaker = Object.assign(new Audio(), { autoplay: true });
  const peer = new RTCPeerConnection({ iceServers });
  peer.addEventListener('track', ({ track }) => (speaker.srcObject = new MediaStream([track])));
  stream.getTracks().forEach((track) => peer.addTrack(track, stream));
  return { peer, microphone: stream.getTracks(), onClosed: () => (speaker.srcObject = null) };
}
