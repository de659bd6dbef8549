import {
  CONVERSATION_LIMITS,
  hidePhone,
  type Message,
  type MessageInput,
  type Page,
  type UnreadChat,
} from '@home-nursing/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import { spendAllowance } from '../auth/allowances';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { invalidField, Refusal } from '../errors';
import { startConsultation } from './consultations';
import { BOTH_PARTIES, findSharedOrder, refuseIfEnded, tell, type SharedOrder, type Speaker } from './parties';

const PAGE_SIZE = 100;

export function messagesOf(db: Db, orderId: string): SelectQueryBuilder<Tables, 'messages' | 'orders', Message> {
  return db
    .selectFrom('messages')
    .innerJoin('orders', 'orders.id', 'messages.orderId')
    .select(['messages.id', 'orderId', 'sender', 'text', 'attachmentId', 'sentAt', 'sequence'])
    .select(sql<string | null>`case when kind <> 'visit' then order_id end`.as('consultationId'))
    .where('orderId', '=', orderId)
    .orderBy('sequence');
}

function findMessage(db: Db, orderId: string, id: string): Promise<Message | undefined> {
  return messagesOf(db, orderId).where('messages.id', '=', id).executeTakeFirst();
}

export async function readMessages(
  db: Db,
  orderId: string,
  { after, cursor }: { after?: string; cursor?: string },
): Promise<Page<Message>> {
  const lastId = cursor ?? after;
  const last = lastId ? await findMessage(db, orderId, lastId) : { sequence: 0 };
  if (!last) throw invalidField(cursor ? 'cursor' : 'after', "isn't a message of this chat.");
  const rows = await messagesOf(db, orderId)
    .where('sequence', '>', last.sequence)
    .limit(PAGE_SIZE + 1)
    .execute();
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]!.id : null };
}

/** A visit's photos and signature are not chat images, so no message can show them to the patient. */
async function requireChatImage(db: Db, order: SharedOrder, id: string): Promise<void> {
  const image = await db
    .selectFrom('attachments')
    .select('id')
    .where((row) => row.and({ nurseId: order.nurseId, id, orderId: order.id, kind: 'chat_image' }))
    .executeTakeFirst();
  if (!image) throw invalidField('attachmentId', "isn't a chat image that was uploaded for this order.");
}

async function refuseIfFull(db: Db, orderId: string, sender: Message['sender']): Promise<void> {
  const { count } = await db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((row) => row.and({ orderId, sender }))
    .executeTakeFirstOrThrow();
  const { messagesPerOrder } = CONVERSATION_LIMITS;
  if (count >= messagesPerOrder) throw new Refusal('too_large', `A chat holds ${messagesPerOrder} messages a side.`);
}

async function storeMessage(db: Db, speaker: Speaker, order: SharedOrder, input: MessageInput): Promise<Message> {
  const { id, orderId } = input;
  const sender = speaker.party;
  const attachmentId = input.attachmentId ?? null;
  const typed = input.text || null;
  // Hidden before it is stored, so that no later reader can give it away.
  const text = typed && sender === 'patient' ? hidePhone(typed, order.patientPhone) : typed;

  const earlier = await findMessage(db, orderId, id);
  if (earlier) {
    if (earlier.sender === sender && earlier.text === text && earlier.attachmentId === attachmentId) return earlier;
    throw new Refusal('id_reused', 'This id belongs to a message with other content.');
  }

  refuseIfEnded(order);
  await refuseIfFull(db, orderId, sender);
  if (attachmentId) await requireChatImage(db, order, attachmentId);
  if (sender === 'nurse') await startConsultation(db, order);
  await db.insertInto('messages').values({ id, orderId, sender, text, attachmentId }).execute();
  return (await findMessage(db, orderId, id))!;
}

/** A message that comes again is answered and announced again, since its first announcement may have been lost too. */
export async function sendMessage(context: Context, speaker: Speaker, input: MessageInput): Promise<Message> {
  const { order, message } = await context.db.transaction().execute(async (db) => {
    // The lock makes messages commit in the order of their sequence, so that catching up can skip none.
    const locked = await findSharedOrder(db, speaker, input.orderId, true);
    await spendAllowance(db, {
      key: `messages:${locked.id}:${speaker.party}`,
      limit: CONVERSATION_LIMITS.messagesPerMinute,
      windowSeconds: 60,
      exhausted: 'Too many messages were sent.',
    });
    return { order: locked, message: await storeMessage(db, speaker, locked, input) };
  });
  tell(context, order, BOTH_PARTIES, 'message:new', message);
  return message;
}

export function readUnreadChats(db: Db, nurseId: string): Promise<UnreadChat[]> {
  return db
    .selectFrom('orders')
    .innerJoin('messages', 'messages.orderId', 'orders.id')
    .select(({ fn }) => ['orders.id as orderId', 'kind', fn.countAll<number>().as('count')])
    .where((row) => row.and({ nurseId, sender: 'patient' }))
    .where('endedAt', 'is', null)
    .where('readAt', 'is', null)
    .groupBy('orders.id')
    .execute();
}

export async function markRead(db: Db, orderId: string, upToSequence: number): Promise<void> {
  await db
    .updateTable('messages')
    .set({ readAt: sql`now()` })
    .where((row) => row.and({ orderId, sender: 'patient' }))
    .where('sequence', '<=', upToSequence)
    .where('readAt', 'is', null)
    .execute();
}
