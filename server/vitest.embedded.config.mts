import { defineProject } from 'vitest/config';

export default defineProject({
  // Files share a worker's modules, so that it loads the server and compiles PGlite once.
  test: { name: 'server', include: ['src/**/*.test.ts'], isolate: false, testTimeout: 120_000, hookTimeout: 120_000 },
});
