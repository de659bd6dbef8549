import { ERROR_STATUS, type ApiError } from '@home-nursing/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

import { Refusal } from '../errors';

/** Lost connections, a database that is starting or stopping or out of room, and deadlocks: a retry can succeed. */
const PASSING_CODES = /^(08|53|57|40P01|40001|ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|EAI_AGAIN)/;
const PASSING_MESSAGES = /^(Connection terminated|timeout exceeded when|Client has encountered a connection error)/;

/** What to tell the caller about anything that was thrown, by a route or by a socket's handler. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof Refusal) return error.body;
  const { statusCode = 500, code = '', message = '' } = error as Partial<FastifyError>;
  if (statusCode === 413) return { code: 'too_large', message: `${message}.` };
  if (statusCode === 415) return { code: 'invalid', message: "Content-Type isn't one that this route takes." };
  if (statusCode < 500) return { code: 'invalid', message };
  if (PASSING_CODES.test(code) || PASSING_MESSAGES.test(message)) {
    return { code: 'unavailable', message: "The server can't reach its database. Try again shortly." };
  }
  return { code: 'internal', message: 'The server failed. Its log has the cause, under the x-request-id.' };
}

export function replyWithError(log: Logger, error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = toApiError(error);
  const status = ERROR_STATUS[body.code];
  // The route's pattern, since the URL itself can hold a position.
  const facts = { requestId: request.id, method: request.method, route: request.routeOptions.url, code: body.code };
  if (status >= 500) log.error({ ...facts, err: error }, 'request failed');
  else log.info(facts, 'request refused');
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  reply.status(status).header('x-request-id', request.id).type('application/json').send(JSON.stringify(body));
}
