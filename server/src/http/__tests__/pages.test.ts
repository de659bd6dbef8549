import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../testing';
import { temporaryFolder } from '../../testing/command';

const BUNDLE = `/_expo/entry-${'0a'.repeat(16)}.js`;

test('the web app and the patient page are served with their caching and security headers, and nothing else is', async () => {
  const root = await temporaryFolder();
  const files = {
    'web/index.html': 'the app',
    [`web${BUNDLE}`]: 'plain',
    [`web${BUNDLE}.br`]: brotliCompressSync('packed'),
    'web/assets/@expo/.fonts/a b.ttf': 'a font',
    'patient/index.html': 'the patient page',
    'patient/main.js': 'its script',
    'private.txt': 'not for the web',
  };
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    await writeFile(join(root, path), content);
  }
  const server = await startTestServer({ webDir: join(root, 'web'), patientDir: join(root, 'patient') });
  onTestFinished(server.close);
  const get = (path, encoding = 'identity') => fetch(server.url + path, { headers: { 'accept-encoding': encoding } });

  const served = {
    '/': 'the app',
    '/orders/abc': 'the app',
    '/patient': 'the patient page',
    '/patient/main.js': 'its script',
    '/assets/@expo/.fonts/a%20b.ttf': 'a font',
  };
  for (const [path, content] of Object.entries(served)) {
    const reply = await get(path, 'br, gzip');
    expect([await reply.text(), reply.headers.get('cache-control')]).toEqual([content, 'no-cache']);
    expect(reply.headers.get('content-security-policy')).toMatch(
      /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
    );
    expect(reply.headers.get('referrer-policy')).toBe('no-referrer');
  }
  expect([await (await get(BUNDLE)).text(), await (await get(BUNDLE, 'br')).text()]).toEqual(['plain', 'packed']);
  expect((await get(BUNDLE)).headers.get('cache-control')).toContain('immutable');

  for (const path of ['/missing.js', '/api/missing', '/..%2Fprivate.txt', '/%00.js']) {
    expect((await get(path)).status, path).toBe(404);
  }
  expect(Object.fromEntries((await get('/api/health')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});
