// Serves the demo on the local network, and installs a development build that talks to it on a connected phone.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { cleanUpOnSignals } from './lib/commands';
import { DIST, MOBILE, ROOT } from './lib/paths';

const [platform] = process.argv.slice(2);
if (platform !== 'android' && platform !== 'ios') {
  console.error('Name the phone: npm run phone -- android, or npm run phone -- ios');
  process.exit(1);
}

const onNetwork = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal);
const HOST = process.env.HOST || onNetwork?.address;
const PORT = process.env.PORT || '4000';
if (!HOST) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, then run this again.");
  process.exit(1);
}

function runUntilExit(cwd: string, args: string[], settings: NodeJS.ProcessEnv): void {
  const child = spawn(process.execPath, args, { cwd, stdio: 'inherit', env: { ...process.env, ...settings } });
  child.once('exit', (status) => process.exit(status ?? 1));
  process.once('exit', () => child.kill());
}

cleanUpOnSignals();
runUntilExit(ROOT, [join(DIST, 'cli.js'), 'demo'], { HOST, PORT });
runUntilExit(MOBILE, [join(ROOT, 'node_modules/expo/bin/cli'), `run:${platform}`, '--device'], {
  API_URL: `http://${HOST}:${PORT}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
});
