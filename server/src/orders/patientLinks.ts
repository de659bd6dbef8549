import type { Context } from '../context';
import type { Db } from '../db/tables';
import { digestOf, newSecret } from '../secrets';
import type { StoredOrder } from './queries';

/** Only a digest is kept, so each call makes a new link. Earlier ones go on working. */
export async function newPatientUrl({ db, publicUrl }: Context, orderId: string): Promise<string> {
  const secret = newSecret();
  await db
    .insertInto('patientLinks')
    .values({ secretHash: digestOf(secret), orderId })
    .execute();
  return `${publicUrl()}/patient#${secret}`;
}

/** The order that a link's secret opens, until the order ends. */
export function findOrderByLink(db: Db, secret: string): Promise<StoredOrder | undefined> {
  return db
    .selectFrom('patientLinks')
    .innerJoin('orders', 'orders.id', 'patientLinks.orderId')
    .selectAll('orders')
    .where('secretHash', '=', digestOf(secret))
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}
