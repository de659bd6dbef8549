import { join } from 'node:path';

import type { PageFolders } from '../http/pages';
import { startServer, type RunningServer, type ServerOptions } from '../server';
import { readSettings, type Settings } from '../settings';

/** The pages are built beside the command's bundle. Run from source, it uses the last build's. */
function builtPages(): PageFolders {
  const dist = import.meta.filename.endsWith('.ts') ? join(import.meta.dirname, '../../../dist') : import.meta.dirname;
  return { webDir: join(dist, 'web'), patientDir: join(dist, 'patient') };
}

/** Runs until SIGINT or SIGTERM, and then finishes the requests under way. */
export async function runServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const server = await startServer(settings, { ...builtPages(), ...options });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().then(() => process.exit(0)));
  }
  return server;
}

export async function serve(): Promise<void> {
  const { url, context } = await runServer(readSettings(process.env));
  context.log.info({ url }, 'listening');
}
