import { timingSafeEqual } from 'node:crypto';

import type { FastifyRequest, onRequestAsyncHookHandler, RouteOptions } from 'fastify';

import type { Context } from '../context';
import { Refusal } from '../errors';
import { digestOf } from '../secrets';
import type { Access, Api } from './api';

export function bearerToken({ headers }: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export function accessOf({ url, config }: Pick<RouteOptions, 'url' | 'config'>): Access {
  return config?.access ?? (url.startsWith('/api/operator/') ? 'operator' : 'nurse');
}

/** Guards every route that is added after it, before the body is read. */
export function guardRoutes(api: Api, { sessions, settings }: Context): void {
  const operatorDigest = Buffer.from(digestOf(settings.operatorKey));
  const guards: Partial<Record<Access, onRequestAsyncHookHandler>> = {
    async nurse(request): Promise<void> {
      const session = await sessions.find(bearerToken(request));
      if (!session) throw new Refusal('unauthorized', 'The token is missing, revoked or expired. Sign in again.');
      request.nurseId = session.nurseId;
      request.tokenHash = session.tokenHash;
    },
    async operator(request): Promise<void> {
      if (timingSafeEqual(Buffer.from(digestOf(bearerToken(request))), operatorDigest)) return;
      throw new Refusal('unauthorized', 'The operator key is missing or wrong.');
    },
  };

  api.decorateRequest('nurseId', '');
  api.decorateRequest('tokenHash', '');
  api.addHook('onRoute', (route) => {
    const access = accessOf(route);
    route.onRequest = [guards[access] ?? [], route.onRequest ?? []].flat();
    route.schema = { tags: [access], security: access === 'public' ? [] : [{ bearer: [] }], ...route.schema };
  });
}
