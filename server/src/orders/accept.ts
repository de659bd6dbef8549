import { canReschedule, heldTime, MINUTE_MS, TRAVEL_MINUTES, type Clash } from '@home-nursing/domain';

import type { Context } from '../context';
import { breaks, statement } from '../db/statement';
import type { Db } from '../db/tables';
import { invalidField, Refusal } from '../errors';
import { findClash, selectViewers } from '../matching/offers';
import { MATCHES, orderTimeColumns } from '../matching/rule';
import { ORDER_COLUMNS, readOwnOrder, type ShownOrder } from './queries';

/** A time agreed on the phone as "now" has gone by when it is entered. */
const RESCHEDULE_GRACE_MS = 30 * MINUTE_MS;

const HELD = `case when o.kind = 'visit'
  then tstzrange(o.requested_at, o.requested_at + make_interval(mins => o.duration_min + ${TRAVEL_MINUTES})) end`;
const RETURNED = ORDER_COLUMNS.map((name) => `o.${name.replace(/[A-Z]/g, '_$&').toLowerCase()}`).join(', ');

// Her row is locked first, so her own accepts take turns and can't deadlock. One that had to wait doesn't see the
// booking that it waited for, and is then stopped by the no_overlap constraint.
const claim = statement<[string, string], ShownOrder>(`
  with n as materialized (select * from nurses where id = $1 for no key update)
  update orders o
  set state = 'accepted', nurse_id = n.id, accepted_at = now(), held = ${HELD}, revision = o.revision + 1
  from n
  where o.id = $2 and ${MATCHES}
    and (select true from orders b where b.nurse_id = n.id and b.ended_at is null and b.held && ${HELD} limit 1) is null
  returning ${RETURNED}`);

const selectWithMatch = statement<[string, string], ShownOrder & { matches: boolean | null }>(
  `select ${RETURNED}, ${MATCHES} as matches from nurses n, orders o where n.id = $1 and o.id = $2`,
);

async function refuseClash(db: Db, nurseId: string, wanted: Omit<Clash, 'itemName'>): Promise<void> {
  const [viewer] = await selectViewers(db, [nurseId]);
  const clash = viewer && findClash(viewer, wanted);
  if (!clash) return;
  const message = `This overlaps your visit "${clash.itemName}" at ${clash.requestedAt}, counting travel time.`;
  throw new Refusal('overlap', message, { clash });
}

async function tryClaim(db: Db, nurseId: string, orderId: string): Promise<ShownOrder | undefined> {
  try {
    return (await claim(db, nurseId, orderId))[0];
  } catch (error) {
    if (breaks(error, 'no_overlap')) return undefined;
    throw error;
  }
}

/** One statement checks the match and the overlap, and claims. Only a refusal needs more, to say why. */
export async function acceptOrder(context: Context, nurseId: string, orderId: string): Promise<ShownOrder> {
  const { db, sharedCommits, orderChanges, recentVisits } = context;
  for (let attempt = 0; attempt < 3; attempt++) {
    const won = await tryClaim(sharedCommits, nurseId, orderId);
    if (won) {
      if (won.kind === 'visit') recentVisits.remember(nurseId, orderId, { ...won, flags: [] });
      orderChanges.emit('changed', { change: 'accepted', order: won });
      return won;
    }
    const [order] = await selectWithMatch(db, nurseId, orderId);
    if (order?.nurseId === nurseId) return order;
    if (order?.state !== 'open') throw new Refusal('taken', 'Order already taken');
    if (!order.matches) break;
    await refuseClash(db, nurseId, order);
    // Whatever stood in the way has just gone.
  }
  throw new Refusal('not_eligible', "This order doesn't match your verification, offerings, hours or area.");
}

export async function rescheduleOrder(
  { db, orderChanges }: Context,
  nurseId: string,
  orderId: string,
  requestedAt: string,
): Promise<ShownOrder> {
  const order = await db.transaction().execute(async (trx) => {
    await trx.selectFrom('nurses').select('id').where('id', '=', nurseId).forNoKeyUpdate().execute();
    await trx.selectFrom('orders').select('id').where('id', '=', orderId).forNoKeyUpdate().execute();
    const { kind, state, durationMin, held, revision } = await readOwnOrder(trx, nurseId, orderId);
    if (kind !== 'visit' || !canReschedule(state)) {
      throw new Refusal('out_of_order', "Only a visit that hasn't departed or ended can be given a new time.");
    }
    if (Date.parse(requestedAt) < Date.now() - RESCHEDULE_GRACE_MS) throw invalidField('requestedAt', 'has gone by.');
    await refuseClash(trx, nurseId, { id: orderId, requestedAt, durationMin });

    const { from, until } = heldTime({ requestedAt, durationMin });
    return trx
      .updateTable('orders')
      .set(orderTimeColumns(requestedAt))
      .set({ held: held && `[${from.toISOString()},${until.toISOString()})`, revision: revision + 1 })
      .where('id', '=', orderId)
      .returning(ORDER_COLUMNS)
      .executeTakeFirstOrThrow();
  });
  orderChanges.emit('changed', { change: 'rescheduled', order });
  return order;
}
