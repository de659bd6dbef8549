import {
  CONVERSATION_LIMITS,
  type Acknowledgement,
  type ConversationClientEvents,
  type ConversationEvents,
  type Message,
  type MessageInput,
  type OrderEvents,
} from '@home-nursing/domain';
import { io, type Socket } from 'socket.io-client';

import { serverOrigin } from '@/src/config/server';
import type { Unsubscribe } from '@/src/utils/observable';

import { online, reportReachability, requestCatchUp } from './connection';
import { probeServer } from './connectionWatch';
import { endSession, type Session } from './session';

type ServerEvents = OrderEvents & ConversationEvents;
type Listener = Parameters<Socket['on']>[1];

const listeners = new Set<{ event: string; listener: Listener }>();
let socket: Socket | undefined;

/** Listeners outlast a socket, so they can be added before sign-in. */
export const realtime = {
  on<Event extends keyof ServerEvents>(event: Event, listener: ServerEvents[Event]): Unsubscribe {
    const entry = { event: event as string, listener: listener as Listener };
    listeners.add(entry);
    socket?.on(entry.event, entry.listener);
    return () => {
      if (listeners.delete(entry)) socket?.off(entry.event, entry.listener);
    };
  },
  emit<Event extends keyof ConversationClientEvents>(
    event: Event,
    payload: Parameters<ConversationClientEvents[Event]>[0],
  ): void {
    socket?.emit(event as string, payload);
  },
  /** Rejects at once while disconnected, and when no acknowledgement comes. */
  async request(event: 'message:send', payload: MessageInput): Promise<Acknowledgement<Message>> {
    if (!socket?.connected) throw new Error('The socket is not connected');
    return socket.timeout(CONVERSATION_LIMITS.acknowledgeSeconds * 1000).emitWithAck(event, payload);
  },
};

export function connectRealtime({ token }: Session): Unsubscribe {
  const opened = io(serverOrigin, { auth: { token }, transports: ['websocket'], forceNew: true });
  socket = opened;
  listeners.forEach(({ event, listener }) => opened.on(event, listener));
  opened.on('connect', () => {
    reportReachability(true);
    requestCatchUp();
  });
  opened.on('connect_error', ({ message }) => message === 'unauthorized' && void endSession(token));
  opened.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') void endSession(token);
    else if (reason !== 'io client disconnect') void probeServer();
  });
  // Skips the backoff once the server is known to be back.
  const stopWatching = online.subscribe((isOnline) => isOnline && !opened.connected && opened.disconnect().connect());
  return () => {
    stopWatching();
    opened.disconnect();
    if (socket === opened) socket = undefined;
  };
}
