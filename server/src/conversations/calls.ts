import {
  CONVERSATION_LIMITS,
  type CallEnd,
  type CallLog,
  type CallRoom,
  type CallSession,
  type CallSignal,
  type RoomRef,
} from '@home-nursing/domain';
import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';

import { spendAllowance } from '../auth/allowances';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { newId } from '../secrets';
import { startConsultation } from './consultations';
import { requestMaskedNumber } from './maskedNumber';
import {
  asNurse,
  BOTH_PARTIES,
  findSharedOrder,
  patientSockets,
  refuseIfEnded,
  tell,
  type SharedOrder,
  type Speaker,
} from './parties';

// A call's whole state is its row, so the two parties may be on different servers, and either may restart.

const RINGS_UNTIL = sql`started_at + make_interval(secs => ${sql.lit(CONVERSATION_LIMITS.ringSeconds)})`;
const IS_OPEN = sql<boolean>`channel = 'webrtc' and calls.ended_at is null`;
const IS_RINGING = sql<boolean>`${IS_OPEN} and answered_at is null and now() < ${RINGS_UNTIL}`;
/** Her phone died while it rang, so nobody ended the call. */
const RANG_OUT = sql<boolean>`${IS_OPEN} and answered_at is null and now() >= ${RINGS_UNTIL}`;
const ENDED_AT = sql<string | null>`case when ${RANG_OUT} then ${RINGS_UNTIL} else ended_at end`;
const OUTCOME = sql<CallLog['outcome']>`case when ${RANG_OUT} then 'unanswered' else outcome end`;

function openCalls(db: Db): UpdateQueryBuilder<Tables, 'calls', 'calls', UpdateResult> {
  return db.updateTable('calls').where(IS_OPEN);
}

export function readCalls(db: Db, orderId: string): Promise<CallLog[]> {
  return db
    .selectFrom('calls')
    .select(['id', 'channel', 'startedAt', 'connectedAt', ENDED_AT.as('endedAt'), OUTCOME.as('outcome')])
    .where('orderId', '=', orderId)
    .orderBy('startedAt')
    .execute();
}

/** For when the order ends, or she calls again. */
export async function endOpenCalls(db: Db, orderId: string): Promise<CallEnd[]> {
  return openCalls(db)
    .set({
      endedAt: sql`coalesce(${ENDED_AT}, now())`,
      outcome: sql`case when answered_at is null then 'unanswered' else 'hung_up' end`,
    })
    .where('orderId', '=', orderId)
    .returning(['id as roomToken', 'outcome'])
    .$castTo<CallEnd>()
    .execute();
}

export async function startCall(context: Context, nurseId: string, orderId: string): Promise<CallSession> {
  const { db, settings } = context;
  const nurse = asNurse({ nurseId });
  const order = await findSharedOrder(db, nurse, orderId);
  refuseIfEnded(order);
  await spendAllowance(db, {
    key: `calls:${orderId}`,
    limit: CONVERSATION_LIMITS.callsPerHour,
    windowSeconds: 3600,
    exhausted: 'This patient has been called too often.',
  });
  const maskedNumber = settings.callWebhookUrl && (await requestMaskedNumber(context, settings.callWebhookUrl, order));

  const id = newId();
  const replaced = await db.transaction().execute(async (transaction) => {
    refuseIfEnded(await findSharedOrder(transaction, nurse, orderId, true));
    await startConsultation(transaction, order);
    const ended = await endOpenCalls(transaction, orderId);
    const channel = maskedNumber ? 'masked_number' : 'webrtc';
    await transaction.insertInto('calls').values({ id, orderId, channel }).execute();
    return ended;
  });
  for (const end of replaced) tell(context, order, BOTH_PARTIES, 'call:ended', end);
  if (maskedNumber) return { maskedNumber };

  const room = { roomToken: id, iceServers: settings.iceServers };
  patientSockets(context).to(orderId).emit('call:ringing', room);
  return room;
}

export async function findRingingRoom({ db, settings }: Context, orderId: string): Promise<CallRoom | undefined> {
  const call = await db
    .selectFrom('calls')
    .select('id')
    .where('orderId', '=', orderId)
    .where(IS_RINGING)
    .executeTakeFirst();
  return call && { roomToken: call.id, iceServers: settings.iceServers };
}

/** The token names the room. It opens it only to the two parties of its order. */
async function orderOfOpenCall(db: Db, speaker: Speaker, { roomToken }: RoomRef): Promise<SharedOrder> {
  const call = await db
    .selectFrom('calls')
    .select('orderId')
    .where('id', '=', roomToken)
    .where(IS_OPEN)
    .executeTakeFirst();
  if (!call) throw notFound('call');
  const order = await findSharedOrder(db, speaker, call.orderId);
  refuseIfEnded(order);
  return order;
}

/** Of several pages that ring, the first to answer gets the call. */
export async function answerCall(context: Context, orderId: string, room: RoomRef): Promise<RoomRef> {
  const answered = await openCalls(context.db)
    .set({ answeredAt: sql`now()` })
    .where((row) => row.and({ id: room.roomToken, orderId }))
    .where(IS_RINGING)
    .returning('id')
    .executeTakeFirst();
  if (!answered) throw new Refusal('out_of_order', 'This call is no longer ringing.');
  patientSockets(context).to(orderId).emit('call:answered', room);
  return room;
}

export async function relaySignal(context: Context, speaker: Speaker, signal: CallSignal): Promise<void> {
  const order = await orderOfOpenCall(context.db, speaker, signal);
  tell(context, order, [speaker.party === 'nurse' ? 'patient' : 'nurse'], 'call:signal', signal);
}

export async function markConnected({ db }: Context, speaker: Speaker, room: RoomRef): Promise<void> {
  await orderOfOpenCall(db, speaker, room);
  await openCalls(db)
    .set({ connectedAt: sql`coalesce(connected_at, now())` })
    .where('id', '=', room.roomToken)
    .where('answeredAt', 'is not', null)
    .execute();
}

export async function endCall(context: Context, speaker: Speaker, end: CallEnd): Promise<void> {
  const order = await orderOfOpenCall(context.db, speaker, end);
  const ended = await openCalls(context.db)
    .set({ endedAt: sql`now()`, outcome: end.outcome })
    .where('id', '=', end.roomToken)
    .returning('id')
    .executeTakeFirst();
  if (ended) tell(context, order, BOTH_PARTIES, 'call:ended', end);
}
