import {
  CONVERSATION_LIMITS,
  LIMITS,
  type Acknowledgement,
  type ApiError,
  type PatientClientEvents,
  type PatientEvents,
} from '@home-nursing/domain';
import { io, type Socket } from 'socket.io-client';

// A fragment is never sent to a server, so the secret stays out of logs and referrers.
const secret = location.hash.slice(1);

export const REPLY_TIMEOUT_MS = CONVERSATION_LIMITS.acknowledgeSeconds * 1000;
const IMAGE_TIMEOUT_MS = 120_000;

export const socket: Socket<PatientEvents, PatientClientEvents> = io('/patient', {
  auth: { token: secret },
  // Polling would need every request to reach the same server.
  transports: ['websocket'],
  autoConnect: false,
});

function request(path: string, timeoutMs: number, init?: RequestInit): Promise<Response> {
  const abort = new AbortController();
  setTimeout(() => abort.abort(), timeoutMs);
  return fetch(`/api/patient${path}`, {
    ...init,
    headers: { authorization: `Bearer ${secret}` },
    signal: abort.signal,
  });
}

async function acknowledgementOf<Data>(response: Response): Promise<Acknowledgement<Data>> {
  const body: unknown = await response.json();
  return response.ok ? { data: body as Data } : { error: body as ApiError };
}

export async function read<Data>(path: string): Promise<Acknowledgement<Data>> {
  return acknowledgementOf(await request(path, REPLY_TIMEOUT_MS));
}

export async function downloadImage(id: string): Promise<Blob> {
  const response = await request(`/attachments/${id}`, IMAGE_TIMEOUT_MS);
  if (!response.ok) throw new Error(`The image was refused with ${response.status}`);
  return response.blob();
}

export async function uploadImage(id: string, image: Blob): Promise<Acknowledgement<{ id: string }>> {
  if (image.size > LIMITS.uploadBytes) return { error: { code: 'too_large', message: 'The image is too large' } };
  const body = new FormData();
  body.append('file', image);
  return acknowledgementOf(await request(`/attachments/${id}`, IMAGE_TIMEOUT_MS, { method: 'PUT', body }));
}
