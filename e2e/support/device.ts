import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { TestNurse } from './backend';
import { startNetwork, type Network } from './network';
import { HOME } from './samples';

interface Position {
  lat: number;
  lng: number;
}

export interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in. Nobody, if left out. */
  nurse?: TestNurse;
  /** A path of the app, or a patient's link. */
  path?: string;
  /** HOME by default. Null denies the location permission. */
  position?: Position | null;
}

/** One phone: its own storage, position and connection. */
export interface Device {
  page: Page;
  network: Network;
  /** Uncaught errors and refusals by the content security policy. Any that is left here fails the test. */
  errors: string[];
  moveTo: (position: Position) => Promise<void>;
  close: () => Promise<void>;
}

/** Runs before each load. It signs in once only, so that a sign-out survives a reload. */
function storeSession(session: string): void {
  if (window !== window.top || location.protocol === 'about:' || sessionStorage.getItem('seeded')) return;
  sessionStorage.setItem('seeded', 'yes');
  sessionStorage.setItem('session', session);
}

export async function openDevice(browser: Browser, serverUrl: string, options: DeviceOptions = {}): Promise<Device> {
  const { nurse, path = '/', position = HOME, ...contextOptions } = options;
  const network = await startNetwork(serverUrl);
  const permissions = position ? ['microphone', 'geolocation'] : ['microphone'];
  const context = await browser.newContext({ baseURL: network.url, permissions, ...contextOptions });
  const moveTo = ({ lat, lng }: Position): Promise<void> =>
    context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });

  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => /Content Security Policy/.test(message.text()) && errors.push(message.text()));

  if (position) await moveTo(position);
  if (nurse) await context.addInitScript(storeSession, JSON.stringify({ token: nurse.token, nurseId: nurse.id }));
  const page = await context.newPage();
  const { pathname, search, hash } = new URL(path, network.url);
  await page.goto(pathname + search + hash);

  return { page, network, errors, moveTo, close: () => context.close().then(network.close) };
}
