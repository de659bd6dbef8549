import { catalogueSchema, pageOf, serviceItemSchema } from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { listServiceItems, publishCatalogue } from './queries';

export function catalogueRoutes(api: Api, { db }: Context): void {
  const response = { 200: pageOf(serviceItemSchema) };

  api.get('/catalogue', { schema: { summary: 'List the service items', response } }, async () => ({
    items: await listServiceItems(db),
    nextCursor: null,
  }));

  api.put(
    '/operator/catalogue',
    { schema: { summary: 'Replace the catalogue', body: catalogueSchema, response } },
    async ({ body }) => {
      await publishCatalogue(db, body);
      return { items: await listServiceItems(db), nextCursor: null };
    },
  );
}
