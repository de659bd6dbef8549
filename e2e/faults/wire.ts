import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback } from '../../scripts/lib/ports';

export const FAULTS = ['drop-request', 'drop-reply', 'double', 'late-double', 'timeout', 500, 503, 429, 401] as const;
/** Besides those: `wifi-login` is a 200 from something else, and a function holds the reply until it resolves. */
export type Fault = (typeof FAULTS)[number] | 'wifi-login' | (() => Promise<unknown>);

const CODES = { 401: 'unauthorized', 429: 'too_many_requests', 500: 'internal', 503: 'unavailable' };
const LATE_MS = 150;

export interface Call {
  /** As "POST /api/orders/…/steps". */
  line: string;
  headers: Record<string, string>;
  body: Buffer;
}

/** The network between one phone and the server. */
export interface Wire {
  url: string;
  /** Decides each call's fate, and may change the call. */
  spoil: (call: Call) => Fault | undefined;
  close: () => Promise<void>;
}

export async function startWire(serverUrl: string): Promise<Wire> {
  const stragglers: Promise<unknown>[] = [];

  async function carry(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const { method, url } = request;
    const names = ['authorization', 'content-type', 'x-request-id'].filter((name) => request.headers[name]);
    const headers = Object.fromEntries(names.map((name) => [name, String(request.headers[name])]));
    const call = { line: `${method} ${url}`, headers, body: await buffer(request) };
    const fault = wire.spoil(call);
    const echo = { 'content-type': 'application/json', 'x-request-id': headers['x-request-id'] };
    async function deliver(): Promise<{ status: number; text: string }> {
      const body = call.body.length > 0 ? new Uint8Array(call.body) : undefined;
      const reply = await fetch(`${serverUrl}${url}`, { method, headers, body });
      return { status: reply.status, text: await reply.text() };
    }
    const deliverAgain = (ms: number): number => stragglers.push(sleep(ms).then(deliver).catch(String));

    if (fault === 'drop-request') return response.destroy();
    if (fault === 'wifi-login') return response.end('<html>Sign in to this network</html>');
    if (typeof fault === 'number') {
      return response.writeHead(fault, echo).end(JSON.stringify({ code: CODES[fault], message: 'A planted fault' }));
    }
    // The phone hears nothing and gives up, and the request arrives all the same.
    if (fault === 'timeout') return deliverAgain(LATE_MS);
    if (fault === 'double') deliverAgain(0);
    if (fault === 'late-double') deliverAgain(LATE_MS);
    const { status, text } = await deliver();
    if (typeof fault === 'function') await fault();
    return fault === 'drop-reply' ? response.destroy() : response.writeHead(status, echo).end(text);
  }

  const proxy = createServer((request, response) => void carry(request, response).catch(() => response.destroy()));
  const wire: Wire = {
    url: await listenOnLoopback(proxy),
    spoil: () => undefined,
    close: async () => {
      proxy.close().closeAllConnections();
      await Promise.all(stragglers);
    },
  };
  return wire;
}
