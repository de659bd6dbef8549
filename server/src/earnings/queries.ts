import { chinaClock, latestMonths, type Earning, type EarningsPage, type EarningState } from '@home-nursing/domain';

import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { readPage } from '../http/paging';
import { newId } from '../secrets';

const MONTHS_SHOWN = 6;

/** An order has at most one earning. Call it in the transaction that completes the order. */
export async function addEarning(
  db: Db,
  order: { id: string; itemName: string; nurseId: string },
  amountCents: number,
): Promise<void> {
  await db
    .insertInto('earnings')
    .values({ id: newId(), nurseId: order.nurseId, orderId: order.id, itemName: order.itemName, amountCents })
    .onConflict((conflict) => conflict.column('orderId').doNothing())
    .execute();
}

export function findEarningOf(db: Db, orderId: string): Promise<Earning | undefined> {
  return db.selectFrom('earnings').selectAll().where('orderId', '=', orderId).executeTakeFirst();
}

export async function readEarnings(db: Db, nurseId: string, cursor?: string): Promise<EarningsPage> {
  const hers = db.selectFrom('earnings').selectAll().where('nurseId', '=', nurseId);
  const [page, sums] = await Promise.all([
    readPage(hers, { by: 'createdAt', direction: 'desc', cursor }),
    db.selectFrom('earningMonths').select(['month', 'amountCents']).where('nurseId', '=', nurseId).execute(),
  ]);
  const now = new Date();
  const centsIn = (month: string): number => sums.find((sum) => sum.month === month)?.amountCents ?? 0;
  return {
    totalCents: sums.reduce((total, { amountCents }) => total + amountCents, 0),
    monthCents: centsIn(chinaClock(now).month),
    months: latestMonths(now, MONTHS_SHOWN).map((month) => ({ month, amountCents: centsIn(month) })),
    ...page,
  };
}

/** Reversal is final. Repeating a move changes nothing. */
export async function moveEarning(db: Db, id: string, state: Exclude<EarningState, 'pending'>): Promise<Earning> {
  await db.updateTable('earnings').set({ state }).where('id', '=', id).where('state', '<>', 'reversed').execute();
  const earning = await db.selectFrom('earnings').selectAll().where('id', '=', id).executeTakeFirst();
  if (!earning) throw notFound('earning');
  if (earning.state !== state) throw new Refusal('out_of_order', "A reversed earning can't be settled.");
  return earning;
}
