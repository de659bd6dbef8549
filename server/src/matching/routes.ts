import { coarsen, type Position } from '@home-nursing/domain';
import { hallQuerySchema, idParamsSchema, offerSchema, pageOf } from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import { invalidField, notFound } from '../errors';
import { DONE, doneSchema, type Api } from '../http/api';
import { readHall } from './offers';
import { pushToNurse } from './push';

export function viewpointOf({ lat, lng }: Partial<Position>): Position | undefined {
  if ((lat === undefined) !== (lng === undefined)) throw invalidField('lat', 'and lng must be given together.');
  return lat === undefined || lng === undefined ? undefined : coarsen({ lat, lng });
}

export function matchingRoutes(api: Api, context: Context): void {
  const { db } = context;

  async function requireNotAnothers(nurseId: string, orderId: string): Promise<void> {
    const order = await db.selectFrom('orders').select('nurseId').where('id', '=', orderId).executeTakeFirst();
    if (!order || (order.nurseId ?? nurseId) !== nurseId) throw notFound('order');
  }

  api.get(
    '/orders/matched',
    { schema: { summary: 'List her offers', querystring: hallQuerySchema, response: { 200: pageOf(offerSchema) } } },
    ({ nurseId, query }) => readHall(db, nurseId, viewpointOf(query), query.cursor),
  );

  api.post(
    '/orders/:id/pass',
    { schema: { summary: 'Pass an order', params: idParamsSchema, response: { 200: doneSchema } } },
    async ({ nurseId, params }) => {
      await requireNotAnothers(nurseId, params.id);
      await db
        .insertInto('passes')
        .values({ nurseId, orderId: params.id })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return DONE;
    },
  );

  api.delete(
    '/orders/:id/pass',
    { schema: { summary: 'Undo a pass', params: idParamsSchema, response: { 200: doneSchema } } },
    async ({ nurseId, params }) => {
      await db.deleteFrom('passes').where('nurseId', '=', nurseId).where('orderId', '=', params.id).execute();
      await requireNotAnothers(nurseId, params.id);
      await pushToNurse(context, nurseId);
      return DONE;
    },
  );
}
