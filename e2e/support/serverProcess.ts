import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { fingerprintOf } from '../../scripts/lib/files';
import { DIST, ROOT } from '../../scripts/lib/paths';
import { freePort, listenOnLoopback } from '../../scripts/lib/ports';

const KEPT_OUTPUT_CHARACTERS = 20_000;

export interface ServerProcess {
  url: string;
  operatorKey: string;
  /** The last sign-in code that the server sent to each phone, by E.164 number. */
  codes: Map<string, string>;
  pid: () => number;
  /** The end of what it has printed. */
  output: () => string;
  /** Stops it and starts it again on the same port and data. SIGKILL is a crash. */
  restart: (signal?: NodeJS.Signals, whileStopped?: () => Promise<void>) => Promise<void>;
  stop: () => Promise<void>;
}

export async function waitUntilHealthy(healthUrl: string, child: ChildProcess, output: () => string): Promise<void> {
  while (!(await fetch(healthUrl, { headers: { connection: 'close' } }).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || child.signalCode) throw new Error(`The server did not start:\n${output()}`);
    await sleep(50);
  }
}

export async function endProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
  if (child.kill(signal)) await once(child, 'exit');
}

/** Copies an empty data folder, which the first caller makes: that takes four times as long as starting on one. */
async function newDataFolder(): Promise<string> {
  const sources = ['server/src/db/migrations', 'server/package.json'].map((path) => join(ROOT, path));
  const empty = join(DIST, `.empty-data-${fingerprintOf(sources).slice(0, 12)}`);
  if (!existsSync(empty)) {
    const draft = await mkdtemp(`${empty}-`);
    await (await startServerProcess({ DATA_DIR: draft })).stop();
    // Another worker may have made it meanwhile.
    await rename(draft, empty).catch(() => rm(draft, { recursive: true }));
  }
  const folder = await mkdtemp(join(tmpdir(), 'home-nursing-data-'));
  await cp(empty, folder, { recursive: true });
  return folder;
}

/**
 * Runs the built `home-nursing serve` as an operator would, with a stand-in for the SMS gateway. Unless given a
 * database, it has an embedded one of its own until it is stopped.
 */
export async function startServerProcess(settings: Record<string, string> = {}): Promise<ServerProcess> {
  const ownFolder = settings.DATA_DIR || settings.DATABASE_URL ? undefined : await newDataFolder();
  const codes = new Map<string, string>();
  const gateway = createServer(async (request, response) => {
    const { phone, code } = (await json(request)) as { phone: string; code: string };
    codes.set(phone, code);
    response.end();
  }).unref();

  const env = {
    PATH: process.env.PATH,
    PORT: String(await freePort()),
    OPERATOR_KEY: randomBytes(24).toString('hex'),
    CODE_WEBHOOK_URL: await listenOnLoopback(gateway),
    CODES_PER_IP_PER_HOUR: '100000',
    DATA_DIR: ownFolder,
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  let output = '';
  let child: ChildProcess;

  async function start(): Promise<void> {
    child = spawn(process.execPath, [join(DIST, 'cli.js'), 'serve'], { env });
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk) => (output = (output + chunk).slice(-KEPT_OUTPUT_CHARACTERS)));
    }
    await waitUntilHealthy(`${url}/api/health`, child, () => output);
  }

  const killWithParent = (): void => void child.kill('SIGKILL');
  process.once('exit', killWithParent);
  await start();

  return {
    url,
    codes,
    operatorKey: env.OPERATOR_KEY,
    pid: () => child.pid as number,
    output: () => output,
    restart: (signal, whileStopped) => endProcess(child, signal).then(whileStopped).then(start),
    stop: async () => {
      process.off('exit', killWithParent);
      await endProcess(child);
      gateway.close();
      if (ownFolder) await rm(ownFolder, { recursive: true });
    },
  };
}
