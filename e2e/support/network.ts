import { createServer, request as forward, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

import { listenOnLoopback } from '../../scripts/lib/ports';

const LIVE_PATHS = /^\/(api|socket\.io)\//;

/** `hang` never answers. `drop-reply` lets the server commit and loses its reply. A status is answered as the API would. */
export type Fault = 'hang' | 'drop-reply' | 401 | 409 | 500;
const FAULT_CODES = { 401: 'unauthorized', 409: 'taken', 500: 'internal' };

/** The network between one device and the server. */
export interface Network {
  url: string;
  /** Every API call that the device has tried, as "POST /api/orders/…/accept". */
  requests: string[];
  /** Cuts the API and the socket. The app's own files still load, as they would from a phone's storage. */
  cut: () => void;
  /** A dead spot: like `cut`, but new calls hang instead of failing, and stay hung after `restore`. */
  stall: () => void;
  restore: () => void;
  /** Spoils the next API call that matches, in the form of `requests`. */
  failNext: (pattern: RegExp, fault: Fault) => void;
  close: () => void;
}

export async function startNetwork(serverUrl: string): Promise<Network> {
  const { hostname, port } = new URL(serverUrl);
  const requests: string[] = [];
  const faults: { pattern: RegExp; fault: Fault }[] = [];
  const inFlight = new Set<{ destroy: () => void }>();
  let isCut = false;
  let isStalled = false;

  function takeFault({ method, url = '' }: IncomingMessage): Fault | undefined {
    if (!url.startsWith('/api/')) return undefined;
    requests.push(`${method} ${url}`);
    const index = isCut ? -1 : faults.findIndex(({ pattern }) => pattern.test(`${method} ${url}`));
    return index < 0 ? undefined : faults.splice(index, 1)[0]?.fault;
  }

  const proxy = createServer((request, response) => {
    const { method, url: path = '', headers } = request;
    const fault = takeFault(request);
    if (LIVE_PATHS.test(path)) {
      if (isCut) return void (isStalled || response.destroy());
      inFlight.add(response.once('close', () => inFlight.delete(response)));
    }
    if (fault === 'hang') return;
    if (typeof fault === 'number') {
      response.writeHead(fault, { 'content-type': 'application/json', 'x-request-id': headers['x-request-id'] ?? '' });
      return void response.end(JSON.stringify({ code: FAULT_CODES[fault], message: 'A fault set by the test' }));
    }

    const outgoing = forward({ hostname, port, method, path, headers, agent: false }, (reply) => {
      // With no byte of a reply, Chromium would quietly send the request again.
      if (fault === 'drop-reply') return void reply.resume().on('end', () => request.socket.end('lost\r\n\r\n'));
      pipeline(reply, response.writeHead(reply.statusCode ?? 502, reply.headers), () => undefined);
    });
    response.once('close', () => outgoing.destroy());
    request.pipe(outgoing).on('error', () => response.destroy());
  });

  proxy.on('upgrade', ({ url, headers }: IncomingMessage, socket: Duplex) => {
    if (isCut) return void socket.destroy();
    inFlight.add(socket.once('close', () => inFlight.delete(socket)));
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => undefined);
  });

  function cut(): void {
    isCut = true;
    inFlight.forEach((connection) => connection.destroy());
  }

  return {
    url: await listenOnLoopback(proxy),
    requests,
    cut,
    stall: () => {
      cut();
      isStalled = true;
    },
    restore: () => void (isCut = isStalled = false),
    failNext: (pattern, fault) => void faults.push({ pattern, fault }),
    close: () => {
      cut();
      proxy.close().closeAllConnections();
    },
  };
}
