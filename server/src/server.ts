import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';

import { MINUTE_MS } from '@home-nursing/domain';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';

import { Sessions } from './auth/sessions';
import { Background } from './background';
import { TermsCache } from './catalogue/terms';
import type { Context } from './context';
import { openDatabase } from './db';
import { dropExpiredRows, tidyEmbeddedDatabase } from './db/upkeep';
import { describeError, hasErrorCode, SetupError } from './errors';
import { createApp } from './http/app';
import { localUrl } from './http/addresses';
import { servePages, type PageFolders } from './http/pages';
import { createLog } from './log';
import { keepHallsLive } from './matching/push';
import { admitNurseSockets } from './realtime/nurseSockets';
import { joinPeers } from './realtime/peers';
import { Realtime } from './realtime/realtime';
import { apiRoutes } from './routes';
import type { Settings } from './settings';
import { RecentVisits } from './visits/recentVisits';
import { callWebhook } from './webhook';

const LONGEST_SHUTDOWN_MS = 10_000;

export interface ServerOptions extends PageFolders {
  /** Takes the place of CODE_WEBHOOK_URL. */
  sendCode?: Context['sendCode'];
  logTo?: DestinationStream;
  /** What an in-memory database starts from. */
  snapshot?: Blob;
  /** Runs before any route is added. */
  extend?: (app: FastifyInstance, context: Context) => void;
  /** Runs before the first request is let in. */
  prepare?: (context: Context) => Promise<void>;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests under way, then closes everything. */
  close: () => Promise<void>;
}

async function createContext(settings: Settings, options: ServerOptions): Promise<Context> {
  const { codeWebhookUrl = '' } = settings;
  if (!codeWebhookUrl && !options.sendCode) {
    throw new SetupError('CODE_WEBHOOK_URL is not set. Give it the address that delivers sign-in codes.');
  }
  const log = createLog(settings.logLevel, options.logTo);
  const { db, sharedCommits } = await openDatabase(settings, log, options.snapshot);
  const context: Context = {
    settings,
    db,
    sharedCommits,
    log,
    background: new Background(log),
    sessions: new Sessions(db),
    terms: new TermsCache(),
    recentVisits: new RecentVisits(),
    realtime: new Realtime(),
    orderChanges: new EventEmitter(),
    sendCode:
      options.sendCode ??
      (async (phone, code) =>
        void (await callWebhook(context, 'sign-in code gateway', codeWebhookUrl, { phone, code }))),
    publicUrl: () => settings.publicUrl ?? localUrl(settings.host, settings.port),
  };
  return context;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port, backlog: 4096 });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    if (hasErrorCode(error, 'EADDRINUSE')) throw new SetupError(`Port ${port} is already in use. Set another PORT.`);
    throw new SetupError(`Can't listen on HOST ${host} and PORT ${port}: ${describeError(error)}`);
  }
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const context = await createContext(settings, options);
  const { db, realtime, background } = context;
  const app = await createApp(context);
  const leavePeers = settings.databaseUrl ? await joinPeers(context, settings.databaseUrl) : undefined;
  realtime.io.attach(app.server);

  async function close(): Promise<void> {
    // Closing the transports, unlike disconnecting the sockets, makes phones reconnect by themselves.
    realtime.io.engine.use((_request: unknown, _response: unknown, next: (error: Error) => void) => next(new Error()));
    realtime.io.engine.close();
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_SHUTDOWN_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await background.stop();
    await realtime.io.close();
    await leavePeers?.();
    await db.destroy();
  }

  try {
    options.extend?.(app, context);
    admitNurseSockets(context);
    keepHallsLive(context);
    await app.register((api) => apiRoutes(api.withTypeProvider(), context), { prefix: '/api' });
    await app.register((pages) => servePages(pages, options));
    background.every(10 * MINUTE_MS, 'drop expired rows', () => dropExpiredRows(db));
    if (!settings.databaseUrl) background.every(MINUTE_MS, 'tidy the database', () => tidyEmbeddedDatabase(db));
    await options.prepare?.(context);

    const url = localUrl(settings.host, await listen(app, settings));
    context.publicUrl = () => settings.publicUrl ?? url;
    let closing: Promise<void> | undefined;
    return { url, context, close: () => (closing ??= close()) };
  } catch (error) {
    await close();
    throw error;
  }
}
