import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ConversationClientEvents, ConversationEvents, OrderEvents } from '@home-nursing/domain';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import type { Session } from '../auth/sessions';

type NurseEvents = OrderEvents & ConversationEvents;
export type NurseSocket = Socket<ConversationClientEvents, NurseEvents, DefaultEventsMap, Session>;

/** What servers tell each other. Each acts for the nurses who are connected to it. */
interface Announcements {
  signedOut: { tokenHash: string };
  /** Each of the orders newly matches each of the nurses. */
  matched: { orderIds: string[]; nurseIds: string[] };
  /** A change of hers took the orders out of her hall. */
  unmatched: { orderIds: string[]; nurseId: string };
  /** The orders left every hall. */
  withdrawn: { orderIds: string[] };
}

const LONGEST_WAIT_FOR_PEERS_MS = 1000;

export const nurseRoom = (nurseId: string): string => `nurse:${nurseId}`;

/** The nurses' sockets on every server. */
export class Realtime {
  readonly io = new Server<ConversationClientEvents, NurseEvents, DefaultEventsMap, Session>({
    serveClient: false,
    maxHttpBufferSize: 100_000,
  });
  private readonly announcements = new EventEmitter();
  private hasPeers = false;

  /** Call once `io` has an adapter that reaches other servers. */
  listenToPeers(): void {
    this.hasPeers = true;
    this.io.on('announcement', (name: string, news: object, acknowledge?: () => void) => {
      this.announcements.emit(name, news);
      acknowledge?.();
    });
  }

  toNurse(nurseId: string): ReturnType<Realtime['io']['to']> {
    return this.io.to(nurseRoom(nurseId));
  }

  toNurseHere(...nurseIds: string[]): ReturnType<Realtime['io']['to']> {
    return this.io.local.to(nurseIds.map(nurseRoom));
  }

  isConnectedHere(nurseId: string): boolean {
    return this.io.sockets.adapter.rooms.has(nurseRoom(nurseId));
  }

  socketsHere(): ReadonlyMap<string, NurseSocket> {
    return this.io.sockets.sockets;
  }

  on<Name extends keyof Announcements>(name: Name, listener: (news: Announcements[Name]) => void): void {
    this.announcements.on(name, listener);
  }

  /** Tells every server, this one included. */
  announce<Name extends keyof Announcements>(name: Name, news: Announcements[Name]): void {
    this.announcements.emit(name, news);
    if (this.hasPeers) this.io.serverSideEmit('announcement', name, news);
  }

  /** Also waits until the others have acted. A server that has died never answers, so the wait is short. */
  async announceAndWait<Name extends keyof Announcements>(name: Name, news: Announcements[Name]): Promise<void> {
    this.announcements.emit(name, news);
    if (!this.hasPeers) return;
    const answered = new Promise((resolve) => this.io.serverSideEmit('announcement', name, news, resolve));
    await Promise.race([answered, sleep(LONGEST_WAIT_FOR_PEERS_MS, undefined, { ref: false })]);
  }
}
