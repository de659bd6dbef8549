import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Who may call a route. A `patient` route checks the link's secret itself. */
export type Access = 'public' | 'nurse' | 'operator' | 'patient';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `operator` under /operator, and to `nurse` elsewhere. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on a nurse's routes, like `tokenHash`. */
    nurseId: string;
    tokenHash: string;
  }
}

export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
