import { io, type Socket } from 'socket.io-client';

import { callerFor, senderFor, type Reply } from '../../../e2e/support/requests';

// Tests read whichever fields they expect.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Loose = any;

export interface Listener {
  socket: Socket;
  heard: { event: string; data: Loose }[];
  /** Waits for an event that hasn't been taken yet, and takes it. */
  next: (event: string, accept?: (data: Loose) => boolean) => Promise<Loose>;
}

/** Calls the API with one token. Paths leave out /api. */
export class Client {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  send(method: string, path: string, body?: unknown): Promise<Reply<Loose>> {
    return senderFor(this.url, this.token)(method, path, body);
  }

  /** The body of a reply that must be a success. */
  ok(method: string, path: string, body?: unknown): Promise<Loose> {
    return callerFor(this.url, this.token)(method, path, body);
  }

  /** The items of every page. */
  async list(path: string, cursor?: string): Promise<Loose[]> {
    const page = await this.ok('GET', cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
    return page.nextCursor ? [...page.items, ...(await this.list(path, page.nextCursor))] : page.items;
  }

  /** Opens a socket. Rejects if the handshake is refused. */
  async listen(namespace = '/', auth: object = { token: this.token }): Promise<Listener> {
    const socket = io(this.url + namespace, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
    const heard: Listener['heard'] = [];
    const taken = new Set<object>();
    socket.onAny((event, data) => heard.push({ event, data }));
    await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

    async function next(event: string, accept: (data: Loose) => boolean = () => true): Promise<Loose> {
      for (;;) {
        const found = heard.find((entry) => entry.event === event && !taken.has(entry) && accept(entry.data));
        if (found && taken.add(found)) return found.data;
        await new Promise((resolve) => socket.once(event, resolve));
      }
    }
    return { socket, heard, next };
  }
}
