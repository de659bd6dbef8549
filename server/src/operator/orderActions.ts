import { hidePhone, type Earning } from '@home-nursing/domain';
import { sql } from 'kysely';

import type { Context } from '../context';
import { addEarning, findEarningOf } from '../earnings/queries';
import { Refusal } from '../errors';
import { readOrder, type StoredOrder } from '../orders/queries';

export async function cancelForOperator(context: Context, id: string, reason: string): Promise<StoredOrder> {
  const { db, realtime, orderChanges } = context;
  const { patientPhone } = await readOrder(db, id);
  const cancelled = await db
    .updateTable('orders')
    .set({ state: 'cancelled', cancelledBy: 'operator', cancelReason: hidePhone(reason, patientPhone), held: null })
    .set({ endedAt: sql`now()`, revision: sql`revision + 1` })
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (cancelled) {
    orderChanges.emit('changed', { change: 'ended', order: cancelled });
    if (cancelled.nurseId) realtime.toNurse(cancelled.nurseId).emit('order:updated', { id });
    return cancelled;
  }
  const ended = await readOrder(db, id);
  if (ended.cancelledBy === 'operator') return ended;
  throw new Refusal('out_of_order', `The order is already ${ended.state}.`);
}

/** Pays for care that was given on a cancelled order. Repeating it with the same amount changes nothing. */
export async function payCancelledOrder({ db, realtime }: Context, id: string, amountCents: number): Promise<Earning> {
  const { state, nurseId, itemName } = await readOrder(db, id);
  if (state !== 'cancelled' || !nurseId) {
    throw new Refusal('out_of_order', 'Only a cancelled order that a nurse had accepted can be paid this way.');
  }
  const earning = await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('orders')
      .set({ revision: sql`revision + 1` })
      .where('id', '=', id)
      .execute();
    await addEarning(trx, { id, itemName, nurseId }, amountCents);
    return findEarningOf(trx, id);
  });
  if (earning?.amountCents !== amountCents || earning.state === 'reversed') {
    throw new Refusal('out_of_order', 'The order already has its one earning.');
  }
  realtime.toNurse(nurseId).emit('order:updated', { id });
  return earning;
}
