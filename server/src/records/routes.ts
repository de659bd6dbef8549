import { monthBounds } from '@home-nursing/domain';
import {
  idParamsSchema,
  pageOf,
  recordsQuerySchema,
  recordSummarySchema,
  serviceRecordSchema,
} from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { readPage } from '../http/paging';
import { readOwnOrder } from '../orders/queries';
import { readRecord } from './queries';

export function recordRoutes(api: Api, context: Context): void {
  api.get(
    '/records',
    {
      schema: {
        summary: 'List her finished orders',
        querystring: recordsQuerySchema,
        response: { 200: pageOf(recordSummarySchema) },
      },
    },
    ({ nurseId, query: { month, type, cursor } }) => {
      let records = context.db
        .selectFrom('orders')
        .select(recordSummarySchema.keyof().options)
        .where('nurseId', '=', nurseId)
        .where('endedAt', 'is not', null);
      if (type) records = records.where('kind', '=', type);
      if (month) {
        const { from, until } = monthBounds(month);
        records = records.where('endedAt', '>=', from.toISOString()).where('endedAt', '<', until.toISOString());
      }
      return readPage(records, { by: 'endedAt', direction: 'desc', cursor });
    },
  );

  api.get(
    '/records/:id',
    {
      schema: {
        summary: 'Read the record of an order of hers',
        params: idParamsSchema,
        response: { 200: serviceRecordSchema },
      },
    },
    ({ nurseId, params }) => readRecord(context, (trx) => readOwnOrder(trx, nurseId, params.id)),
  );
}
