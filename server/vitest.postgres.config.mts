import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server-postgres',
    include: process.env.TEST_DATABASE_URL ? ['src/**/*.test.ts'] : [],
    env: { TEST_DATABASE: 'postgres' },
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
