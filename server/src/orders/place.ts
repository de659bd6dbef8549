import {
  addressPositionProblem,
  convertPosition,
  hidePhone,
  type CoordSystem,
  type NewOrder,
  type PlacedOrder,
  type Position,
} from '@home-nursing/domain';

import type { Context } from '../context';
import type { Db } from '../db/tables';
import { invalidField, Refusal } from '../errors';
import { pushOrder } from '../matching/push';
import { orderTimeColumns } from '../matching/rule';
import { newId } from '../secrets';
import { newPatientUrl } from './patientLinks';

/** Gives WGS-84, and refuses a position that can't be an address. */
export function readAddressPosition(position: Position, system: CoordSystem, keys = ['lat', 'lng']): Position {
  const problem = addressPositionProblem(position);
  if (problem) throw new Refusal('invalid', `${keys.join(', ')}: ${problem}.`, { keys });
  return convertPosition(position, system, 'wgs84');
}

function visitPosition(order: NewOrder): Position {
  const required = <Key extends keyof NewOrder>(key: Key): NonNullable<NewOrder[Key]> => {
    const value = order[key];
    if (value === undefined || value === null || value === '') throw invalidField(key, 'is required for a visit.');
    return value;
  };
  required('address');
  required('district');
  return readAddressPosition({ lat: required('lat'), lng: required('lng') }, required('coordSystem'));
}

async function findReferenced(db: Db, { reference, patientPhone }: NewOrder): Promise<{ id: string } | undefined> {
  if (!reference) return undefined;
  const earlier = await db
    .selectFrom('orders')
    .select(['id', 'patientPhone'])
    .where('reference', '=', reference)
    .executeTakeFirst();
  if (!earlier || earlier.patientPhone === patientPhone) return earlier;
  // The reply's link would open one patient's chat to another.
  throw new Refusal('id_reused', `This reference belongs to order ${earlier.id}, which has another patientPhone.`);
}

/** Undefined if another request has just used the reference. */
async function insertOrder(db: Db, order: NewOrder): Promise<{ id: string } | undefined> {
  const item = await db
    .selectFrom('serviceItems')
    .selectAll()
    .where('id', '=', order.itemId)
    .executeTakeFirstOrThrow(() => invalidField('itemId', "isn't in the catalogue."));
  const shown = (text?: string | null): string => hidePhone(text ?? '', order.patientPhone);
  return db
    .insertInto('orders')
    .values({
      id: newId(),
      reference: order.reference || null,
      itemId: item.id,
      itemName: item.name,
      termsId: item.termsId,
      kind: item.kind,
      durationMin: item.durationMin,
      feeCents: order.feeCents ?? item.basePriceCents,
      ...orderTimeColumns(order.requestedAt),
      ...(item.kind === 'visit' ? visitPosition(order) : {}),
      patientPhone: order.patientPhone,
      patientName: shown(order.patientName),
      address: shown(order.address),
      district: shown(order.district),
      notes: shown(order.notes),
    })
    .onConflict((conflict) => conflict.column('reference').where('reference', 'is not', null).doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function placeOrder(context: Context, order: NewOrder): Promise<PlacedOrder> {
  const { db } = context;
  const placed = (await findReferenced(db, order)) ?? (await insertOrder(db, order));
  if (!placed) return placeOrder(context, order);
  // Also for a repeated reference, whose first request may have died before this point.
  const [patientUrl] = await Promise.all([newPatientUrl(context, placed.id), pushOrder(context, placed.id)]);
  return { id: placed.id, patientUrl };
}
