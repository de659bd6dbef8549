import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { onTestFinished } from 'vitest';

const CLI = join(import.meta.dirname, '../cli.ts');

export interface RunningCommand {
  child: ChildProcess;
  ended: Promise<{ status: number | null; stdout: string; stderr: string }>;
  /** Waits until it has printed this, and gives the first group. */
  printed: (pattern: RegExp) => Promise<string>;
}

/** Runs `home-nursing` from source, with only these settings, until the test ends. */
export function startCommand(args: string[], settings: Record<string, string> = {}): RunningCommand {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], { env: settings });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  onTestFinished(async () => void (child.kill('SIGKILL') && (await ended)));

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(output.stdout);
      if (match) return match[1] ?? match[0];
      if (child.exitCode !== null) throw new Error(`The command ended: ${output.stderr}`);
      await sleep(25);
    }
  }
  return { child, ended, printed };
}

/** A folder that lasts as long as the test. */
export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'home-nursing-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
