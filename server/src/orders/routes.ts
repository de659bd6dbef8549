import {
  briefSchema,
  cursorQuerySchema,
  idParamsSchema,
  orderSchema,
  pageOf,
  rescheduleSchema,
  viewpointQuerySchema,
} from '@home-nursing/domain/schemas';
import { z } from 'zod';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { readPage } from '../http/paging';
import { readBrief } from '../matching/offers';
import { viewpointOf } from '../matching/routes';
import { acceptOrder, rescheduleOrder } from './accept';
import { ORDER_COLUMNS, readOwnOrder, toOrder, toOrders } from './queries';

export function orderRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/orders/active',
    {
      schema: {
        summary: 'List her unfinished orders',
        querystring: cursorQuerySchema,
        response: { 200: pageOf(orderSchema) },
      },
    },
    async ({ nurseId, query: { cursor } }) => {
      const hers = db.selectFrom('orders').select(ORDER_COLUMNS).where('nurseId', '=', nurseId);
      const page = await readPage(hers.where('endedAt', 'is', null), { by: 'requestedAt', direction: 'asc', cursor });
      return { ...page, items: await toOrders(context, page.items) };
    },
  );

  api.get(
    '/orders/:id',
    {
      schema: {
        summary: 'Read the brief of an open order, or the whole of hers',
        params: idParamsSchema,
        querystring: viewpointQuerySchema,
        response: { 200: z.union([orderSchema, briefSchema]) },
      },
    },
    async ({ nurseId, params, query }) =>
      (await readBrief(context, nurseId, params.id, viewpointOf(query))) ??
      toOrder(context, await readOwnOrder(db, nurseId, params.id)),
  );

  api.post(
    '/orders/:id/accept',
    { schema: { summary: 'Accept an order', params: idParamsSchema, response: { 200: orderSchema } } },
    async ({ nurseId, params }) => toOrder(context, await acceptOrder(context, nurseId, params.id)),
  );

  api.post(
    '/orders/:id/reschedule',
    {
      schema: {
        summary: 'Give a visit a new time',
        params: idParamsSchema,
        body: rescheduleSchema,
        response: { 200: orderSchema },
      },
    },
    async ({ nurseId, params, body }) =>
      toOrder(context, await rescheduleOrder(context, nurseId, params.id, body.requestedAt)),
  );
}
