import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { DIST } from '../../scripts/lib/paths';
import type { ServerProcess } from './serverProcess';

/** Runs the built `home-nursing operator …` against a server. It rejects unless the command succeeds. */
export async function runOperator({ url, operatorKey }: ServerProcess, ...args: string[]): Promise<void> {
  const env = { SERVER_URL: url, OPERATOR_KEY: operatorKey };
  await promisify(execFile)(process.execPath, [join(DIST, 'cli.js'), 'operator', ...args], { env });
}
