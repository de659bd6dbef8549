import { JUST_ACCEPTED, maskPhone, type Order } from '@home-nursing/domain';

import type { Context } from '../context';
import type { Db, RowOf } from '../db/tables';
import { notFound } from '../errors';

export type StoredOrder = RowOf<'orders'>;

export const ORDER_COLUMNS = [
  'id',
  'itemId',
  'itemName',
  'termsId',
  'kind',
  'state',
  'requestedAt',
  'durationMin',
  'feeCents',
  'district',
  'patientName',
  'patientPhone',
  'address',
  'lat',
  'lng',
  'notes',
  'nurseId',
  'acceptedAt',
  'endedAt',
  'cancelReason',
  'cancelledBy',
  'progress',
  'revision',
] as const;
export type ShownOrder = Pick<StoredOrder, (typeof ORDER_COLUMNS)[number]>;

function findOrder(db: Db, id: string): Promise<StoredOrder | undefined> {
  return db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readOrder(db: Db, id: string): Promise<StoredOrder> {
  const order = await findOrder(db, id);
  if (!order) throw notFound('order');
  return order;
}

/** Another nurse's order is as absent as one that never was. */
export async function readOwnOrder(db: Db, nurseId: string, id: string): Promise<StoredOrder> {
  const order = await findOrder(db, id);
  if (order?.nurseId !== nurseId) throw notFound('order');
  return order;
}

/** Names each field, so that the patient's real number and the operator's reference stay behind. */
export async function toOrder({ terms, db }: Pick<Context, 'terms' | 'db'>, row: ShownOrder): Promise<Order> {
  const { description, checklist } = await terms.get(db, row.termsId);
  return {
    id: row.id,
    itemId: row.itemId,
    itemName: row.itemName,
    kind: row.kind,
    state: row.state,
    requestedAt: row.requestedAt,
    durationMin: row.durationMin,
    feeCents: row.feeCents,
    district: row.district,
    description,
    checklist,
    patientName: row.patientName,
    patientPhoneMasked: maskPhone(row.patientPhone),
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    notes: row.notes,
    nurseId: row.nurseId,
    acceptedAt: row.acceptedAt,
    endedAt: row.endedAt,
    cancelReason: row.cancelReason,
    cancelledBy: row.cancelledBy,
    progress: row.progress ?? JUST_ACCEPTED,
    revision: row.revision,
  };
}

export function toOrders(context: Context, rows: ShownOrder[]): Promise<Order[]> {
  return Promise.all(rows.map((row) => toOrder(context, row)));
}
