import {
  cursorQuerySchema,
  earningSchema,
  earningsPageSchema,
  earningsQuerySchema,
  idParamsSchema,
  pageOf,
} from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { readPage } from '../http/paging';
import { moveEarning, readEarnings } from './queries';

export function earningRoutes(api: Api, { db }: Context): void {
  api.get(
    '/earnings',
    { schema: { summary: 'Read her earnings', querystring: cursorQuerySchema, response: { 200: earningsPageSchema } } },
    ({ nurseId, query }) => readEarnings(db, nurseId, query.cursor),
  );

  api.get(
    '/operator/earnings',
    {
      schema: { summary: 'List earnings', querystring: earningsQuerySchema, response: { 200: pageOf(earningSchema) } },
    },
    ({ query: { state, nurseId, cursor } }) => {
      let earnings = db.selectFrom('earnings').selectAll();
      if (state) earnings = earnings.where('state', '=', state);
      if (nurseId) earnings = earnings.where('nurseId', '=', nurseId);
      return readPage(earnings, { by: 'createdAt', direction: 'desc', cursor });
    },
  );

  api.post(
    '/operator/earnings/:id/settle',
    { schema: { summary: 'Settle an earning', params: idParamsSchema, response: { 200: earningSchema } } },
    ({ params }) => moveEarning(db, params.id, 'settled'),
  );

  api.post(
    '/operator/earnings/:id/reverse',
    { schema: { summary: 'Reverse an earning', params: idParamsSchema, response: { 200: earningSchema } } },
    ({ params }) => moveEarning(db, params.id, 'reversed'),
  );
}
