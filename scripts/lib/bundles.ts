import { cp, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { build, type BuildOptions } from 'esbuild';

import { runLine } from './commands';
import { filesUnder } from './files';
import { DIST, MOBILE, ROOT } from './paths';

const PATIENT_PAGE = join(ROOT, 'server/src/patient-page');
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wasm)$/;
/** The top quality takes twenty times as long, for a tenth less. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export const NODE_BUNDLE = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These two load files of their own at run time.
  external: ['sharp', '@electric-sql/pglite'],
  // Bundled CommonJS packages still `require` Node's modules.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
} satisfies BuildOptions;

async function precompress(folder: string): Promise<void> {
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(content));
    }),
  );
}

/** Fills a folder of dist/ aside, so that a failed build leaves the last good one in place. */
async function replaceFolder(name: string, fill: (folder: string) => Promise<void>): Promise<void> {
  const draft = join(DIST, `.${name}`);
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { recursive: true });
  await fill(draft);
  await rm(join(DIST, name), { recursive: true, force: true });
  await rename(draft, join(DIST, name));
}

async function exportApp(folder: string, flags: string): Promise<void> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await runLine(`npx expo export ${flags} --output-dir ${relative(MOBILE, folder)}`, { cwd: MOBILE, env });
}

export async function bundleServer(): Promise<void> {
  await build({ ...NODE_BUNDLE, entryPoints: [join(ROOT, 'server/src/cli.ts')], outfile: join(DIST, 'cli.js') });
}

export function bundlePatientPage(): Promise<void> {
  return replaceFolder('patient', async (folder) => {
    await cp(PATIENT_PAGE, folder, { recursive: true, filter: (path) => !/(\.ts|\.json|__tests__)$/.test(path) });
    await build({
      entryPoints: [join(PATIENT_PAGE, 'main.ts')],
      outdir: folder,
      bundle: true,
      minify: true,
      target: 'es2020',
    });
    await precompress(folder);
  });
}

export function bundleWebApp(): Promise<void> {
  return replaceFolder('web', async (folder) => {
    await exportApp(folder, '--platform web');
    await precompress(folder);
  });
}

export function bundlePhoneApp(platform: 'android' | 'ios'): Promise<void> {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  return replaceFolder(platform, (folder) => exportApp(folder, `--platform ${platform} ${bytecode}`));
}
