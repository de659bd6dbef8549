import { DAY_MS, HOUR_MS, type NewOrder, type PlacedOrder } from '@home-nursing/domain';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { z } from 'zod';

import { newPhone } from '../../../e2e/support/requests';
import { ALL_WEEK, CATALOGUE, HOME, VISIT_ORDER } from '../../../e2e/support/samples';
import { accessOf } from '../http/access';
import type { Access } from '../http/api';
import { nurseHoursColumns } from '../matching/rule';
import { changeNurse } from '../nurses/changes';
import { findOrCreateNurse } from '../nurses/queries';
import { newSecret } from '../secrets';
import { startServer, type RunningServer, type ServerOptions } from '../server';
import { IN_MEMORY, readSettings, type Settings } from '../settings';
import { Client } from './client';
import { createDatabase, migratedSnapshot, ON_POSTGRES } from './databases';
import { TestNurse } from './nurse';

export * from '../../../e2e/support/requests';
export * from '../../../e2e/support/samples';
export * from './client';
export * from './databases';
export * from './images';
export * from './nurse';

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

export interface TestServer extends RunningServer {
  operatorKey: string;
  operator: Client;
  anonymous: Client;
  /** The last sign-in code of each phone, by E.164 number. */
  codes: Map<string, string>;
  logLines: string[];
  routes: RouteEntry[];
  /** A signed-in, verified nurse who offers everything, at any hour, within 10 km of HOME. */
  addNurse: (columns?: Parameters<typeof changeNurse>[2]) => Promise<TestNurse>;
  /** A wound dressing at DOOR, at a time that clashes with no other order placed this way. */
  placeOrder: (changes?: Partial<NewOrder>) => Promise<PlacedOrder>;
}

export const randomPhone = (): string => `+86${newPhone()}`;

/** Lists the routes, and fails any reply that breaks its route's schema. */
function inspectRoutes(app: FastifyInstance, routes: RouteEntry[]): void {
  app.addHook('onRoute', (route: RouteOptions) => {
    const { method, url } = route;
    if (method !== 'HEAD' && url.startsWith('/api/'))
      routes.push({ method: String(method), url, access: accessOf(route) });
  });
  app.addHook('preSerialization', async (request, { statusCode }, payload) => {
    (request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined)?.[statusCode]?.parse(payload);
    return payload;
  });
}

/**
 * The real server with the sample catalogue. Unless told where, it keeps its data in memory, or in a new PostgreSQL
 * database under that Vitest project. For lost replies and other faults, put `startNetwork` in front of it.
 */
export async function startTestServer(options: Partial<Settings> & ServerOptions = {}): Promise<TestServer> {
  const ownDatabase = ON_POSTGRES && !options.dataDir && !options.databaseUrl ? await createDatabase() : undefined;
  const settings = {
    ...readSettings({ OPERATOR_KEY: newSecret(), PORT: '0', DATA_DIR: IN_MEMORY, DATABASE_POOL_SIZE: '8' }),
    databaseUrl: ownDatabase?.url,
    logLevel: 'debug',
    ...options,
  };
  const codes = new Map<string, string>();
  const logLines: string[] = [];
  const routes: RouteEntry[] = [];
  const server = await startServer(settings, {
    snapshot: !settings.databaseUrl && settings.dataDir === IN_MEMORY ? await migratedSnapshot() : undefined,
    sendCode: settings.codeWebhookUrl ? undefined : async (phone, code) => void codes.set(phone, code),
    logTo: { write: (line) => void logLines.push(line) },
    extend: (app) => inspectRoutes(app, routes),
    ...options,
  });
  const { url, context } = server;
  const operator = new Client(url, settings.operatorKey);
  await operator.ok('PUT', '/operator/catalogue', CATALOGUE);
  let placedCount = 0;

  return {
    ...server,
    operatorKey: settings.operatorKey,
    operator,
    anonymous: new Client(url),
    codes,
    logLines,
    routes,
    async addNurse(columns) {
      const { id, phone } = (await findOrCreateNurse(context.db, randomPhone())).nurse;
      await changeNurse(context, id, {
        name: 'Sample Nurse Li',
        licenceNo: 'SAMPLE-0001',
        verification: 'verified',
        homeLat: HOME.lat,
        homeLng: HOME.lng,
        itemIds: CATALOGUE.items.map((item) => item.id),
        ...nurseHoursColumns({ slots: ALL_WEEK, exceptions: [] }),
        ...columns,
      });
      return new TestNurse(url, await context.sessions.open(id), id, phone);
    },
    placeOrder: (changes) =>
      operator.ok('POST', '/operator/orders', {
        ...VISIT_ORDER,
        requestedAt: new Date(Date.now() + 30 * DAY_MS + 2 * HOUR_MS * placedCount++).toISOString(),
        ...changes,
      }),
    async close() {
      await server.close();
      await ownDatabase?.drop();
    },
  };
}
