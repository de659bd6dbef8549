import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { serverOrigin } from '@/src/config/server';
import type { Unsubscribe } from '@/src/utils/observable';

import { api } from './api';
import { online, reportReachability, requestCatchUp } from './connection';
import { readSetting, writeSetting } from './settings';

const PROBE_EVERY_MS = 2000;
const PROBE_TIMEOUT_MS = 8000;

/** The HTTP client reports the outcome. */
export async function probeServer(): Promise<void> {
  await api.get('/health', { timeout: PROBE_TIMEOUT_MS }).catch(() => undefined);
}

/** Keeps `online` true to life, and asks for a catch-up whenever something may have been missed. */
export function watchConnection(): Unsubscribe {
  // NetInfo's own probe would go to Google, which a phone in China can't reach.
  NetInfo.configure({ reachabilityUrl: `${serverOrigin}/api/health`, reachabilityShouldRun: () => false });

  let probing = false;
  const timer = setInterval(async () => {
    if (online.get() || probing || AppState.currentState === 'background') return;
    probing = true;
    await probeServer();
    probing = false;
  }, PROBE_EVERY_MS);

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && requestCatchUp());
  const stopNetInfo = NetInfo.addEventListener(() => void probeServer());
  const stopOnline = online.subscribe((isOnline) => {
    void writeSetting('offline', !isOnline);
    if (isOnline) requestCatchUp();
  });
  // A start in the basement where the app last closed says "offline" at once, not after a timeout.
  void readSetting('offline').then((wasOffline) => {
    if (!wasOffline) return;
    reportReachability(false);
    void probeServer();
  });

  return () => {
    clearInterval(timer);
    foreground.remove();
    stopNetInfo();
    stopOnline();
  };
}
