import { isUtf8 } from 'node:buffer';
import type { IncomingMessage } from 'node:http';

import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Context } from '../context';
import { notFound, Refusal } from '../errors';
import { newId } from '../secrets';
import { replyWithError } from './failures';
import { validatorCompiler } from './validation';

const BODY_BYTES = 1024 * 1024;

function requestIdOf({ headers }: IncomingMessage): string {
  const given = headers['x-request-id'];
  return typeof given === 'string' && /^[\w.~:-]{1,128}$/.test(given) ? given : newId();
}

/** Fastify with this server's conventions, and no routes yet. */
export async function createApp({ settings, log }: Context): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_BYTES,
    genReqId: requestIdOf,
    trustProxy: settings.trustProxy,
    requestTimeout: 10 * 60_000,
    // Requests that arrive during shutdown are served, and their connections then closed.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => replyWithError(log, error, request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  // Handlers are typed by their reply schemas, and tests check replies against them, so production needn't.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler((error, request, reply) => replyWithError(log, error, request, reply));
  app.setNotFoundHandler((request, reply) => replyWithError(log, notFound('route'), request, reply));

  // Many clients send a content type with an empty body, on routes such as Accept that take none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) return done(null, undefined);
    // Read leniently, a body in GBK would be stored with a garbled name and address.
    if (!isUtf8(body)) return done(new Refusal('invalid', 'body must be JSON in UTF-8, but is in another encoding.'));
    return parseJson(request, body.toString(), done);
  });
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      body === '' ? done(null, undefined) : done(Object.assign(new Error(), { statusCode: 415 })),
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Nursing Service', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
