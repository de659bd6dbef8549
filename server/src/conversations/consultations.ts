import type { Consultation, ConsultationState, Flag, Page } from '@home-nursing/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { addEarning } from '../earnings/queries';
import { notFound } from '../errors';
import { readPage } from '../http/paging';
import { asNurse, findSharedOrder, refuseIfEnded, type SharedOrder } from './parties';

const STATE = sql<ConsultationState>`
  case when ended_at is not null then 'closed' when started_at is not null then 'active' else 'waiting' end`;

/** Always true, but it lets the planner use the two partial indexes of her orders in place of reading everyone's. */
const OPEN_OR_ENDED = sql<boolean>`(ended_at is null or ended_at is not null)`;

/** An accepted order is a consultation from that moment. Its own row only adds when it started, and the summary. */
function consultations(db: Db): SelectQueryBuilder<Tables, 'orders', Consultation> {
  const own = db.selectFrom('consultations').select(['id as ownId', 'startedAt', 'summary']).as('own');
  return db
    .selectFrom('orders')
    .leftJoin(own, 'ownId', 'id')
    .select(['id', 'id as orderId', 'startedAt', 'endedAt as closedAt', 'summary'])
    .select(['itemName', 'patientName', 'requestedAt', 'feeCents', STATE.as('state')])
    .select(sql<Consultation['type']>`replace(kind, 'consult_', '')`.as('type'))
    .where('kind', '<>', 'visit') as unknown as SelectQueryBuilder<Tables, 'orders', Consultation>;
}

export function findConsultation(db: Db, id: string): Promise<Consultation | undefined> {
  return consultations(db).where('id', '=', id).where('nurseId', 'is not', null).executeTakeFirst();
}

export async function requireConsultation(db: Db, nurseId: string, id: string): Promise<Consultation> {
  const found = await consultations(db).where('id', '=', id).where('nurseId', '=', nurseId).executeTakeFirst();
  if (!found) throw notFound('consultation');
  return found;
}

/** Open ones come soonest first, and the rest latest first. Cancelled ones are left to the records. */
export function listConsultations(
  db: Db,
  nurseId: string,
  { state, cursor }: { state?: ConsultationState; cursor?: string },
): Promise<Page<Consultation>> {
  const hers = consultations(db).where('nurseId', '=', nurseId).where('state', '<>', 'cancelled');
  if (!state) return readPage(hers.where(OPEN_OR_ENDED), { by: 'requestedAt', direction: 'desc', cursor });
  if (state !== 'closed') {
    const open = hers.where('endedAt', 'is', null).where(STATE, '=', state);
    return readPage(open, { by: 'requestedAt', direction: 'asc', cursor });
  }
  const closed = db.selectFrom(hers.where('endedAt', 'is not', null).as('closed')).selectAll();
  return readPage(closed, { by: 'closedAt', direction: 'desc', cursor });
}

/** Her first message or call starts it too. Needs the order's lock, and does nothing to a visit. */
export async function startConsultation(db: Db, { id, kind }: SharedOrder): Promise<void> {
  if (kind === 'visit') return;
  const started = await db
    .updateTable('orders')
    .set({ state: 'in_service', revision: sql`revision + 1` })
    .where((row) => row.and({ id, state: 'accepted' }))
    .returning('id')
    .executeTakeFirst();
  if (!started) return;
  await db
    .insertInto('consultations')
    .values({ id, startedAt: sql`now()` })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ startedAt: sql`now()` }))
    .execute();
}

export function openConsultation(db: Db, nurseId: string, id: string): Promise<Consultation> {
  return db.transaction().execute(async (transaction) => {
    await requireConsultation(transaction, nurseId, id);
    const order = await findSharedOrder(transaction, asNurse({ nurseId }), id, true);
    refuseIfEnded(order);
    await startConsultation(transaction, order);
    return requireConsultation(transaction, nurseId, id);
  });
}

/** The server can't see whether a call by masked number connected, so placing one counts. */
async function madeContact(db: Db, orderId: string): Promise<boolean> {
  const messages = db.selectFrom('messages').select('id').where('orderId', '=', orderId).where('sender', '=', 'nurse');
  const calls = db
    .selectFrom('calls')
    .select('id')
    .where('orderId', '=', orderId)
    .where((row) => row.or([row('connectedAt', 'is not', null), row('channel', '=', 'masked_number')]));
  return Boolean(await messages.unionAll(calls).limit(1).executeTakeFirst());
}

async function complete(db: Db, order: SharedOrder, summary: string): Promise<void> {
  const { id, nurseId } = order;
  await startConsultation(db, order);
  await db.updateTable('consultations').set({ summary }).where('id', '=', id).execute();
  const flags: Flag[] = (await madeContact(db, id)) ? [] : ['closed_without_contact'];
  const { itemName, feeCents } = await db
    .updateTable('orders')
    .set({
      state: 'completed',
      endedAt: sql`now()`,
      flags: sql`flags || ${flags}::text[]`,
      revision: sql`revision + 1`,
    })
    .where('id', '=', id)
    .returning(['itemName', 'feeCents'])
    .executeTakeFirstOrThrow();
  await addEarning(db, { id, itemName, nurseId }, feeCents);
}

/** Closing again with the same summary succeeds and earns nothing more, so a lost reply can be retried. */
export async function closeConsultation(
  context: Context,
  nurseId: string,
  id: string,
  summary: string,
): Promise<Consultation> {
  const { order, closed } = await context.db.transaction().execute(async (db) => {
    const locked = await findSharedOrder(db, asNurse({ nurseId }), id, true);
    if ((await requireConsultation(db, nurseId, id)).summary !== summary) {
      refuseIfEnded(locked);
      await complete(db, locked, summary);
    }
    return { order: locked, closed: await requireConsultation(db, nurseId, id) };
  });
  context.orderChanges.emit('changed', { change: 'ended', order });
  return closed;
}
