import type { Attachment, Incident, RoutePoint, ServiceRecord, VisitStep } from '@home-nursing/domain';

import type { Context } from '../context';
import { readConversation } from '../conversations/history';
import type { Db, EntryType } from '../db/tables';
import { findEarningOf } from '../earnings/queries';
import { toOrder, type StoredOrder } from '../orders/queries';

async function assemble(context: Context, db: Db, order: StoredOrder): Promise<ServiceRecord> {
  const entries = await db
    .selectFrom('recordEntries')
    .select(['id', 'type', 'body'])
    .where('orderId', '=', order.id)
    .orderBy('sequence')
    .execute();
  const bodiesOf = <Body>(type: EntryType): Body[] =>
    entries.filter((entry) => entry.type === type).map(({ body }) => body as Body);
  const removed = new Set(bodiesOf<{ id: string }>('removal').map(({ id }) => id));
  return {
    order: await toOrder({ terms: context.terms, db }, order),
    steps: bodiesOf<VisitStep>('step'),
    attachments: bodiesOf<Attachment>('attachment').filter(({ id }) => !removed.has(id)),
    incidents: bodiesOf<Incident>('incident'),
    route: bodiesOf<RoutePoint[]>('route').flat(),
    flags: order.flags,
    earning: (await findEarningOf(db, order.id)) ?? null,
    ...(await readConversation(db, order.id)),
  };
}

/** One snapshot, since the phone lays its unsent items over it and must find each either in it or not. */
export function readRecord(context: Context, readOrder: (trx: Db) => Promise<StoredOrder>): Promise<ServiceRecord> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => assemble(context, trx, await readOrder(trx)));
}
