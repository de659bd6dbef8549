import { resolve } from 'node:path';

import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { beginSession, endSession, restoreSession, session } from '@/src/services/session';

import type { TestNurse } from '../../../../e2e/support/backend';
import { HOME } from '../../../../e2e/support/samples';
import { host } from './host';
import { gps } from './standIns/location';
import { announceNetwork } from './standIns/netInfo';
import { notifications } from './standIns/notifications';
import { camera } from './standIns/pictures';
import { replaceSocket, type EmitterSocket } from './standIns/socket';
import { voice } from './standIns/webrtc';

export * from '../../../../e2e/support/samples';
export { moveApp } from './standIns/appState';
export { drawOnPad } from './standIns/drawing';
export { keychain } from './standIns/secureStore';
export { EmitterSocket } from './standIns/socket';
export { camera, gps, notifications, voice };

export const { backend } = host;

export const network = {
  ...host.network,
  cut: () => {
    host.network.cut();
    return act(async () => announceNetwork(false));
  },
  restore: () => {
    host.network.restore();
    return act(async () => announceNetwork(true));
  },
};

interface AppOptions {
  /** Who is signed in. Nobody, if left out. */
  nurse?: TestNurse;
  path?: string;
  /** Takes the place of the real connection to the server's socket. */
  socket?: EmitterSocket;
}

/** Renders the app's real routes. Tests of one file share the phone's storage, so each makes its own nurse. */
export async function openApp({ nurse, path = '/', socket }: AppOptions = {}) {
  replaceSocket(socket);
  await restoreSession();
  if (nurse) await beginSession({ token: nurse.token, nurseId: nurse.id });
  const app = renderRouter(resolve(__dirname, '../../../app'), { initialUrl: path });
  // The router's helper freezes the clock, but the server is real.
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  return app;
}

beforeEach(async () => {
  [camera, gps, notifications, voice].forEach((standIn) => standIn.reset());
  gps.position = HOME;
  AppState.currentState = 'active';
  await network.restore();
  await backend.reset();
});

afterEach(async () => {
  cleanup();
  await endSession(session.get()?.token);
});
