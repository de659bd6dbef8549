import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { tsImport } from 'tsx/esm/api';

const harness = tsImport('./serverHarness.mts', import.meta.url);

/** Gives each test file a real server, and what needs the real Node from outside Jest's sandbox, as the global `host`. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...args) => {
        const timer = start(...args);
        this.timers.push(timer);
        return timer;
      };
    }

    const { Backend, callerFor, startNetwork, startServerProcess } = await harness;
    this.server = await startServerProcess();
    this.network = await startNetwork(this.server.url);
    // A kept connection would go stale while a test file compiles.
    const backend = new Backend(this.server, (url, token) => callerFor(url, token, { connection: 'close' }));
    this.global.host = { backend, network: this.network, Sqlite, sharp, io, fetch, FormData, Blob };
  }

  async teardown() {
    // Jest has unloaded the modules, so a timer that fired now would crash the worker. The chart library leaves one.
    this.timers.forEach(clearTimeout);
    this.network?.close();
    await this.server?.stop();
    await super.teardown();
  }
}
