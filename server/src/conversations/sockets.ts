import type { EventEmitter } from 'node:events';

import { CONVERSATION_LIMITS, MINUTE_MS, type Acknowledgement, type PatientClientEvents } from '@home-nursing/domain';
import { callEndSchema, callSignalSchema, messageInputSchema, roomRefSchema } from '@home-nursing/domain/schemas';
import type { z } from 'zod';

import type { Context } from '../context';
import { Refusal } from '../errors';
import { toApiError } from '../http/failures';
import { parseInput } from '../http/validation';
import { findOrderByLink } from '../orders/patientLinks';
import { answerCall, endCall, findRingingRoom, markConnected, relaySignal } from './calls';
import { sendMessage } from './messages';
import { asNurse, asPatient, patientSockets, type Speaker } from './parties';

type ClientEvent = keyof PatientClientEvents;

type Handle = <Schema extends z.ZodType>(
  event: ClientEvent,
  schema: Schema,
  handler: (input: z.output<Schema>) => Promise<unknown>,
) => void;

/** Handles one socket's events in the order sent, checks each as a route would, and acknowledges it if asked to. */
function handlerFor({ background, log }: Context, socket: EventEmitter): Handle {
  let turn: Promise<unknown> = Promise.resolve();
  let minute = { endsAt: 0, events: 0 };

  function countEvent(): void {
    if (Date.now() >= minute.endsAt) minute = { endsAt: Date.now() + MINUTE_MS, events: 0 };
    if (++minute.events <= CONVERSATION_LIMITS.socketEventsPerMinute) return;
    const retryAfterSeconds = Math.ceil((minute.endsAt - Date.now()) / 1000);
    throw new Refusal('too_many_requests', 'This socket has sent too many events.', { retryAfterSeconds });
  }

  return (event, schema, handler) => {
    async function answer(payload: unknown): Promise<Acknowledgement<unknown>> {
      try {
        countEvent();
        const input = parseInput(schema, payload, 'payload');
        const handled = turn.then(() => handler(input));
        turn = handled.catch(() => undefined);
        return { data: (await handled) ?? null };
      } catch (error) {
        if (!(error instanceof Refusal)) log.error({ err: error, event }, 'socket event failed');
        return { error: toApiError(error) };
      }
    }
    socket.on(event, (...args) =>
      background.run('acknowledge a socket event', async () => {
        const acknowledgement = await answer(args[0]);
        const acknowledge = args.at(-1);
        if (typeof acknowledge === 'function') acknowledge(acknowledgement);
      }),
    );
  };
}

function listenToParty(context: Context, handle: Handle, speaker: Speaker): void {
  handle('message:send', messageInputSchema, (input) => sendMessage(context, speaker, input));
  handle('call:signal', callSignalSchema, (signal) => relaySignal(context, speaker, signal));
  handle('call:connected', roomRefSchema, (room) => markConnected(context, speaker, room));
  handle('call:end', callEndSchema, (end) => endCall(context, speaker, end));
}

export function listenToNurses(context: Context): void {
  context.realtime.io.on('connection', (socket) =>
    listenToParty(context, handlerFor(context, socket), asNurse(socket.data)),
  );
}

export function listenToPatients(context: Context): void {
  const patients = patientSockets(context);

  patients.use((socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') return next(new Error('unauthorized'));
    findOrderByLink(context.db, token).then(
      (order) => {
        if (!order) return next(new Error('unauthorized'));
        socket.data = { orderId: order.id };
        next();
      },
      () => next(new Error('unavailable')),
    );
  });

  patients.on('connection', (socket) => {
    const { orderId } = socket.data;
    const handle = handlerFor(context, socket);
    void socket.join(orderId);
    listenToParty(context, handle, asPatient(socket.data));
    handle('call:answer', roomRefSchema, (room) => answerCall(context, orderId, room));

    context.background.run('ring a page that has just opened', async () => {
      const room = await findRingingRoom(context, orderId);
      if (room) socket.emit('call:ringing', room);
    });
  });
}
