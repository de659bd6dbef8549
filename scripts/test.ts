// Runs every check, and goes on after a failure so that one run shows them all.
import { join } from 'node:path';

import { installChromium } from './lib/browser';
import { run, runLine } from './lib/commands';
import { MOBILE, ROOT } from './lib/paths';

const summary: string[] = [];

async function stage(name: string, work: () => Promise<unknown>): Promise<void> {
  const started = Date.now();
  console.log(`Started: ${name}`);
  let outcome = 'Passed';
  try {
    await work();
  } catch (error) {
    console.error((error as Error).message);
    outcome = 'FAILED';
    process.exitCode = 1;
  }
  const line = `${outcome}: ${name} (${Math.round((Date.now() - started) / 1000)} s)`;
  summary.push(line);
  console.log(line);
}

/** Only the tests need it, so no other command pays for its install script. */
async function installSqlite(): Promise<void> {
  const cwd = join(ROOT, 'node_modules/better-sqlite3');
  await run(process.execPath, ['--eval', "new (require('.'))(':memory:')"], { cwd }).catch(() =>
    // Where it has to be compiled, optimising would take far longer than it saves the tests.
    runLine('npm run install', { cwd, env: { CFLAGS: '-O0', CXXFLAGS: '-O0' } }),
  );
}

// These don't mind a busy machine, so they share it with the downloads and SQLite's compiler.
await Promise.all([
  stage('install SQLite', installSqlite),
  stage('install Chromium', installChromium),
  stage('build', () => runLine('npm run build')),
  stage('lint', () => runLine('npm run lint')).then(() => stage('types', () => runLine('npm run types'))),
]);

// Tests have timeouts, so each suite gets the machine to itself.
await stage('domain, server and services', () => runLine('vitest run', { stdio: 'inherit' }));
await stage('screens on iOS and Android', () => runLine('jest', { stdio: 'inherit', cwd: MOBILE }));
await stage('journeys in Chromium', () => runLine('playwright test', { stdio: 'inherit' }));

console.log(`\n${summary.join('\n')}`);
