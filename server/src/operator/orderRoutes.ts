import {
  earningSchema,
  idParamsSchema,
  newOrderSchema,
  operatorCancelSchema,
  operatorOrderSchema,
  orderSchema,
  ordersQuerySchema,
  pageOf,
  paymentSchema,
  placedOrderSchema,
  serviceRecordSchema,
} from '@home-nursing/domain/schemas';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { readPage } from '../http/paging';
import { placeOrder } from '../orders/place';
import { readOrder, toOrder } from '../orders/queries';
import { readRecord } from '../records/queries';
import { cancelForOperator, payCancelledOrder } from './orderActions';

export function operatorOrderRoutes(api: Api, context: Context): void {
  const { db } = context;
  const params = idParamsSchema;

  api.post(
    '/operator/orders',
    { schema: { summary: 'Place an order', body: newOrderSchema, response: { 200: placedOrderSchema } } },
    ({ body }) => placeOrder(context, body),
  );

  api.get(
    '/operator/orders',
    {
      schema: {
        summary: 'List orders',
        querystring: ordersQuerySchema,
        response: { 200: pageOf(operatorOrderSchema) },
      },
    },
    async ({ query: { state, flagged, cursor } }) => {
      let orders = db.selectFrom('orders').selectAll();
      if (state) orders = orders.where('state', '=', state);
      if (flagged !== undefined)
        orders = orders.where(flagged ? sql<boolean>`flags <> '{}'` : sql<boolean>`flags = '{}'`);
      const page = await readPage(orders, { by: 'createdAt', direction: 'desc', cursor });
      const items = page.items.map(async (row) => ({
        ...(await toOrder(context, row)),
        reference: row.reference,
        flags: row.flags,
      }));
      return { ...page, items: await Promise.all(items) };
    },
  );

  api.get(
    '/operator/orders/:id',
    { schema: { summary: "Read an order's record", params, response: { 200: serviceRecordSchema } } },
    async ({ params: { id } }) => {
      const record = await readRecord(context, (trx) => readOrder(trx, id));
      for (const image of record.attachments) image.remoteUrl = `/api/operator/orders/${id}/attachments/${image.id}`;
      return record;
    },
  );

  api.post(
    '/operator/orders/:id/cancel',
    { schema: { summary: 'Cancel an order', params, body: operatorCancelSchema, response: { 200: orderSchema } } },
    async ({ params: { id }, body }) => toOrder(context, await cancelForOperator(context, id, body.reason)),
  );

  api.post(
    '/operator/orders/:id/pay',
    { schema: { summary: 'Pay for a cancelled order', params, body: paymentSchema, response: { 200: earningSchema } } },
    ({ params: { id }, body }) => payCancelledOrder(context, id, body.amountCents),
  );
}
