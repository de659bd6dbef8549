import { logError } from '@/src/logging/log';
import type { Unsubscribe } from '@/src/utils/observable';

import type { Fix, Tracker } from './fix';
import { keepFixFresh, latestFix } from './position';
import { logRoute } from './routeLog';

let running: Unsubscribe[] = [];

function log(fix: Fix | null): void {
  if (fix) logRoute([fix]).catch((error: unknown) => logError('route not saved', error));
}

/** A browser has no background task, so it logs the route while the page is open. */
export const tracker: Tracker = {
  start: async () => {
    if (running.length === 0) running = [latestFix.subscribe(log), keepFixFresh()];
  },
  stop: async () => running.splice(0).forEach((unsubscribe) => unsubscribe()),
  askForBackground: async () => undefined,
};
