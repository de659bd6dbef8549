const SUPPORT = '<rootDir>/src/testing/support';

/** @param {'ios' | 'android'} platform */
function projectFor(platform) {
  const { transform, transformIgnorePatterns, watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [babelJest, babelOptions] = transform[scripts];
  const plugins = [require.resolve('./src/testing/support/dynamicImports.js')];

  return {
    ...preset,
    // Vitest runs the *.test.ts files, which need nothing of Expo's.
    testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
    testEnvironment: `${SUPPORT}/environment.mjs`,
    setupFilesAfterEnv: [`${SUPPORT}/setup.ts`],
    // The router's test helper turns fake timers on. A fake immediate that is later cleared for real hangs Node.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: { ...transform, [scripts]: [babelJest, { ...babelOptions, presets: ['babel-preset-expo'], plugins }] },
    // These two packages ship ES modules alone.
    transformIgnorePatterns: transformIgnorePatterns.map((path) =>
      path.replace('(?!(', '(?!(nanoid|gifted-charts-core|'),
    ),
  };
}

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: `${SUPPORT}/buildServer.js`,
  maxWorkers: 2,
  // A file's first test also compiles the app.
  testTimeout: 180_000,
};
