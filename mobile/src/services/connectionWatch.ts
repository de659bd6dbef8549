import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { serverOrigin } from '@/src/config/server';
import type { Unsubscribe } from '@/src/utils/observable';

import { api } from './api';
import { online, reportReachability, requestCatchUp, uploadsWaiting } from './connection';
import { keepProbing, PROBE_PAUSE_MS } from './probing';
import { readSetting, writeSetting } from './settings';

const PROBE_TIMEOUT_MS = 8000;

/** The HTTP client reports the outcome. */
export async function probeServer(signal?: AbortSignal): Promise<void> {
  // A browser would hold this request back behind a hung one for the same address.
  await api.get('/health', { params: { at: Date.now() }, timeout: PROBE_TIMEOUT_MS, signal }).catch(() => undefined);
}

/** Null while there is nothing to find out, and in the background, where the uploads' own retries are enough. */
function probePause(hasNetwork: boolean): number | null {
  if (online.get() || AppState.currentState === 'background') return null;
  if (!hasNetwork) return PROBE_PAUSE_MS.noNetwork;
  return uploadsWaiting.get() ? PROBE_PAUSE_MS.uploadsWaiting : PROBE_PAUSE_MS.idle;
}

/** Keeps `online` true to life, and asks for a catch-up whenever something may have been missed. */
export function watchConnection(): Unsubscribe {
  // NetInfo's own probe would go to Google, which a phone in China can't reach.
  NetInfo.configure({ reachabilityUrl: `${serverOrigin}/api/health`, reachabilityShouldRun: () => false });

  let hasNetwork = true;
  let probing: { pauseMs: number | null; stop?: Unsubscribe } = { pauseMs: null };
  function setPace(): void {
    const pauseMs = probePause(hasNetwork);
    if (pauseMs === probing.pauseMs) return;
    probing.stop?.();
    probing = { pauseMs, stop: pauseMs === null ? undefined : keepProbing(probeServer, pauseMs) };
  }

  const appState = AppState.addEventListener('change', (state) => {
    setPace();
    if (state === 'active') requestCatchUp();
  });
  const subscriptions = [
    () => appState.remove(),
    NetInfo.addEventListener(({ isConnected }) => {
      hasNetwork = isConnected !== false;
      setPace();
      void probeServer();
    }),
    uploadsWaiting.subscribe(setPace),
    online.subscribe((isOnline) => {
      setPace();
      void writeSetting('offline', !isOnline);
      if (isOnline) requestCatchUp();
    }),
    () => probing.stop?.(),
  ];
  setPace();
  // A start in the basement where the app last closed says "offline" at once, not after a timeout.
  void readSetting('offline').then((wasOffline) => {
    if (!wasOffline) return;
    reportReachability(false);
    void probeServer();
  });

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
