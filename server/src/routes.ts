import multipart from '@fastify/multipart';
import { sql } from 'kysely';

import { attachmentRoutes } from './attachments/routes';
import { authRoutes } from './auth/routes';
import { backupRoutes } from './backup/routes';
import { catalogueRoutes } from './catalogue/routes';
import type { Context } from './context';
import { registerConversations } from './conversations';
import { earningRoutes } from './earnings/routes';
import { guardRoutes } from './http/access';
import { DONE, doneSchema, type Api } from './http/api';
import { matchingRoutes } from './matching/routes';
import { nurseRoutes } from './nurses/routes';
import { operatorNurseRoutes } from './operator/nurseRoutes';
import { operatorOrderRoutes } from './operator/orderRoutes';
import { orderRoutes } from './orders/routes';
import { recordRoutes } from './records/routes';
import { visitRoutes } from './visits/routes';

const SUBJECTS = [
  authRoutes,
  nurseRoutes,
  catalogueRoutes,
  matchingRoutes,
  orderRoutes,
  visitRoutes,
  attachmentRoutes,
  registerConversations,
  recordRoutes,
  earningRoutes,
  operatorNurseRoutes,
  operatorOrderRoutes,
  backupRoutes,
];

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Everything under /api. */
export async function apiRoutes(api: Api, context: Context): Promise<void> {
  const { db, log } = context;
  await api.register(multipart);
  guardRoutes(api, context);
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS).header('x-request-id', request.id);
    done();
  });
  if (log.isLevelEnabled('debug')) {
    api.addHook('onResponse', async ({ id, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug({ requestId: id, method, route: routeOptions.url, statusCode, ms: elapsedTime }, 'request served'),
    );
  }

  api.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Check the server', response: { 200: doneSchema } } },
    async () => {
      await sql`select 1`.execute(db);
      return DONE;
    },
  );
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () => api.swagger());

  for (const addRoutes of SUBJECTS) addRoutes(api, context);
}
