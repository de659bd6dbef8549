import { test as base, expect } from '@playwright/test';

import { Backend } from './backend';
import { openDevice, type Device, type DeviceOptions } from './device';
import { startServerProcess, type ServerProcess } from './serverProcess';

export { expect };
export * from './accessibility';
export * from './samples';

interface TestFixtures {
  backend: Backend;
  openApp: (options?: DeviceOptions) => Promise<Device>;
}

/** Each worker has a server of its own on a data folder. Each test starts with an empty hall and makes its own nurses. */
export const test = base.extend<TestFixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await startServerProcess();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  backend: async ({ server }, use, testInfo) => {
    const backend = new Backend(server);
    await backend.reset();
    await use(backend);
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server log', { body: server.output() });
  },

  openApp: async ({ browser, backend }, use) => {
    const devices: Device[] = [];
    await use(async (options) => {
      const device = await openDevice(browser, backend.server.url, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(
      devices.flatMap(({ errors }) => errors),
      'Errors in the page',
    ).toEqual([]);
  },
});
