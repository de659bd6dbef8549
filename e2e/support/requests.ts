// How every suite calls the API: the server's own tests, the screen tests, the journeys and the benchmark.
import { randomInt, randomUUID } from 'node:crypto';

import type { AttachmentKind, StepName } from '@home-nursing/domain';
import sharp from 'sharp';

import { ANSWERS, DOOR, inHours, SIGNATURE_SVG } from './samples';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: Body;
}

/** Calls a path under /api and gives the reply's body. Anything but success throws. */
export type Caller = <Body>(method: string, path: string, body?: unknown) => Promise<Body>;
export type Sender = <Body>(method: string, path: string, body?: unknown) => Promise<Reply<Body>>;

export function senderFor(serverUrl: string, token?: string, extraHeaders: Record<string, string> = {}): Sender {
  return async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...extraHeaders,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    const repliedJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: (await (repliedJson ? response.json() : response.arrayBuffer().then(Buffer.from))) as never,
    };
  };
}

export function callerFor(...target: Parameters<typeof senderFor>): Caller {
  const send = senderFor(...target);
  return async (method, path, body) => {
    const reply = await send<never>(method, path, body);
    if (reply.status !== 200) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
}

/** An unused mobile number, as typed in China. */
export const newPhone = (): string => `138${randomInt(10_000_000, 100_000_000)}`;

export function formOf(fields: Record<string, string>, file?: Uint8Array): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (file) form.append('file', new Blob([new Uint8Array(file)]), 'upload');
  return form;
}

/** A PNG of the sample signature, or of its pad with this SVG path drawn instead. */
export function makeSignature(path?: string): Promise<Buffer> {
  const svg = path === undefined ? SIGNATURE_SVG : SIGNATURE_SVG.replace(/ d="[^"]*"/, ` d="${path}"`);
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** An upload of the sample signature, which also serves as any other picture. */
export async function pictureForm(fields: Record<string, string> = {}): Promise<FormData> {
  return formOf(fields, await makeSignature());
}

export async function uploadPicture(call: Caller, orderId: string, kind: AttachmentKind): Promise<string> {
  const id = randomUUID();
  await call('POST', '/attachments', await pictureForm({ id, kind, orderId, at: inHours(0) }));
  return id;
}

const USUAL_PAYLOADS: Partial<Record<StepName, object>> = {
  contact: { outcome: 'confirmed' },
  checklist: { answers: ANSWERS },
};

/** A step taken now, at the sample patient's door. */
export function stepInput(step: StepName, payload = USUAL_PAYLOADS[step] ?? {}, changes: object = {}): object {
  return { id: randomUUID(), step, at: inHours(0), ...DOOR, payload, ...changes };
}

const MOVES = ['accept', 'contact', 'depart', 'arrive', 'start', 'checklist', 'complete'] as const;
export type Move = (typeof MOVES)[number];

/** Accepts an open order, and takes its steps up to and including `last`. */
export async function takeOrder(call: Caller, orderId: string, last: Move): Promise<void> {
  await call('POST', `/orders/${orderId}/accept`);
  for (const step of MOVES.slice(1, MOVES.indexOf(last) + 1) as StepName[]) {
    const payload = step === 'complete' ? { signatureId: await uploadPicture(call, orderId, 'signature') } : undefined;
    await call('POST', `/orders/${orderId}/steps`, stepInput(step, payload));
  }
}
