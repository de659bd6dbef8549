import type { Unsubscribe } from '@/src/utils/observable';

import type { Tracker } from './fix';
import { keepFixFresh, latestFix } from './position';
import { logFix } from './routeLog';

let running: Unsubscribe[] = [];

/** A browser has no background task, so it logs the route while the page is open. */
export const tracker: Tracker = {
  start: async () => {
    if (running.length === 0) running = [latestFix.subscribe(logFix), keepFixFresh()];
  },
  stop: async () => running.splice(0).forEach((unsubscribe) => unsubscribe()),
  askForBackground: async () => undefined,
};
