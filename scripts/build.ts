// Builds the named parts into dist/, each only when its sources changed. With no names: all that the server serves.
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { bundlePatientPage, bundlePhoneApp, bundleServer, bundleWebApp } from './lib/bundles';
import { fingerprintOf } from './lib/files';
import { DIST, ROOT } from './lib/paths';

interface Part {
  output: string;
  sources: string[];
  bundle: () => Promise<void>;
}

const SHARED_SOURCES = ['package.json', 'package-lock.json', 'scripts/lib/bundles.ts', 'domain/src'];
const APP_SOURCES = [
  'app',
  'assets',
  'public',
  'src',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'babel.config.js',
].map((name) => `mobile/${name}`);

const PARTS: Record<string, Part> = {
  server: { output: 'cli.js', sources: ['server/src'], bundle: bundleServer },
  patient: { output: 'patient', sources: ['server/src/patient-page'], bundle: bundlePatientPage },
  web: { output: 'web', sources: APP_SOURCES, bundle: bundleWebApp },
  android: { output: 'android', sources: APP_SOURCES, bundle: () => bundlePhoneApp('android') },
  ios: { output: 'ios', sources: APP_SOURCES, bundle: () => bundlePhoneApp('ios') },
};

async function buildIfChanged(name: string): Promise<void> {
  const part = PARTS[name];
  if (!part) throw new Error(`There is no part "${name}". The parts are: ${Object.keys(PARTS).join(', ')}.`);

  const stamp = join(DIST, `.${name}.built`);
  const fingerprint = fingerprintOf([...SHARED_SOURCES, ...part.sources].map((path) => join(ROOT, path)));
  const isBuilt = existsSync(stamp) && existsSync(join(DIST, part.output));
  if (isBuilt && (await readFile(stamp, 'utf8')) === fingerprint) return;

  console.error(`Building dist/${part.output}…`);
  await part.bundle();
  await writeFile(stamp, fingerprint);
}

const names = [...new Set(process.argv.slice(2))];
try {
  await Promise.all((names.length > 0 ? names : ['server', 'patient', 'web']).map(buildIfChanged));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
