import { existsSync } from 'node:fs';
import { join } from 'node:path';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { notFound } from '../errors';

export interface PageFolders {
  webDir?: string;
  patientDir?: string;
}

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

const CONTENT_SECURITY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const isBuilt = (folder?: string): folder is string => Boolean(folder && existsSync(join(folder, 'index.html')));

/** The web app at /, and the patient's page at /patient. */
export async function servePages(pages: FastifyInstance, { webDir, patientDir }: PageFolders): Promise<void> {
  await pages.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await pages.register(staticFiles, { serve: false, preCompressed: true, cacheControl: false, dotfiles: 'allow' });
  pages.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', 'camera=(self), geolocation=(self), microphone=(self)');
  });

  const sendFrom = (folder: string) => (request: FastifyRequest, reply: FastifyReply) => {
    const path = (request.params as { '*'?: string })['*'] ?? '';
    // A path without an extension is one of the app's own routes.
    const file = /\.\w+$/.test(path) ? path : 'index.html';
    if (/^api(\/|$)|\.\.[\\/]/.test(path) || !existsSync(join(folder, file))) throw notFound('route');
    const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).header('vary', 'accept-encoding').sendFile(`/${file}`, folder);
  };
  const hidden = { schema: { hide: true } };
  if (isBuilt(webDir)) pages.get('/*', hidden, sendFrom(webDir));
  if (isBuilt(patientDir)) {
    for (const url of ['/patient', '/patient/*']) pages.get(url, hidden, sendFrom(patientDir));
  }
}
