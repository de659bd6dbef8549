import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import type { ApiError, Page } from '@home-nursing/domain';

import { describeError, SetupError } from '../errors';
import { DEFAULT_HOST, DEFAULT_PORT, localUrl } from '../http/addresses';

/** Escapes what a terminal would act on: control characters, and marks that reorder text. Newlines stay. */
export function terminalSafe(text: string): string {
  const escape = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return text.replace(/(?!\n)[\p{Cc}\p{Bidi_Control}]/gu, escape);
}

export function printJson(value: unknown): void {
  console.log(terminalSafe(JSON.stringify(value, null, 2)));
}

/** `-` is standard input. */
export async function readJsonFile(path: string): Promise<unknown> {
  try {
    const bytes = await (path === '-' ? buffer(process.stdin) : readFile(path));
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new SetupError(`${path} can't be read as JSON in UTF-8: ${describeError(error).replace(/\s+/g, ' ')}`);
  }
}

function serverUrl({ SERVER_URL, HOST, PORT } = process.env): string {
  return (SERVER_URL || localUrl(HOST || DEFAULT_HOST, PORT || DEFAULT_PORT)).replace(/\/+(api\/?)?$/, '');
}

/** Calls one of the operator's routes on the running server. */
export async function requestAsOperator(method: string, path: string, body?: unknown): Promise<Response> {
  const key = process.env.OPERATOR_KEY?.trim();
  if (!key) throw new SetupError('OPERATOR_KEY is not set. Give it the key that the server runs with.');
  const response = await fetch(`${serverUrl()}/api/operator${path}`, {
    method,
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch((error: unknown) => {
    throw new SetupError(`Can't reach the server at ${serverUrl()} (SERVER_URL): ${describeError(error)}`);
  });
  if (!response.headers.has('x-request-id')) {
    throw new SetupError(`${serverUrl()} (SERVER_URL) answered ${response.status}, but not as this server does.`);
  }
  if (response.ok) return response;
  const { code, message } = (await response.json()) as ApiError;
  throw new SetupError(`${code}: ${message}`);
}

export async function callAsOperator(method: string, path: string, body?: unknown): Promise<unknown> {
  return (await requestAsOperator(method, path, body)).json();
}

/** The items of every page. */
export async function listAsOperator<Item>(path: string, filters: Record<string, string>): Promise<Item[]> {
  const items: Item[] = [];
  const query = new URLSearchParams(filters);
  for (;;) {
    const page = (await callAsOperator('GET', `${path}?${query}`)) as Page<Item>;
    items.push(...page.items);
    if (!page.nextCursor) return items;
    query.set('cursor', page.nextCursor);
  }
}
