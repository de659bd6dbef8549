import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // By default two cores get one worker, though several tests mostly wait for a lock or a restart.
    maxWorkers: 3,
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'] } },
      { test: { name: 'scripts', include: ['scripts/**/*.test.ts'], testTimeout: 60_000 } },
      'server/vitest.*.config.mts',
      {
        resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
        // Screens (*.test.tsx) need Expo's presets, so Jest runs those.
        test: { name: 'mobile', include: ['mobile/src/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
      },
    ],
  },
});
