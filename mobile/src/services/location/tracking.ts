import { AppState } from 'react-native';

import { logError } from '@/src/logging/log';
import { myVisits } from '@/src/services/outbox/myVisits';
import { takeTurns } from '@/src/services/store/turns';
import type { Unsubscribe } from '@/src/utils/observable';

import { givesFixes } from './fix';
import { askForLocation, checkLocationAccess, locationAccess } from './position';
import { sensor } from './sensor';
import { tracker } from './tracker';

/** Runs the tracker while a visit is under way on this phone, and at no other time. */
export function trackVisits(): Unsubscribe {
  const inTurn = takeTurns();
  let running: boolean | undefined;

  async function follow(): Promise<void> {
    const visits = myVisits.get();
    if (!visits) return;
    const wanted =
      visits.some(({ underWay }) => underWay) && givesFixes(locationAccess.get() ?? (await checkLocationAccess()));
    // Android starts the service only for an app that is in sight.
    if (wanted === running || (wanted && AppState.currentState === 'background')) return;
    // Unknown until the call succeeds, so that a start which failed halfway is still stopped.
    running = undefined;
    await (wanted ? tracker.start() : tracker.stop());
    running = wanted;
  }

  const settle = (): void => void inTurn(follow).catch((error: unknown) => logError('tracking failed', error));
  const subscriptions = [
    myVisits.subscribe(settle),
    locationAccess.subscribe(settle),
    sensor.onReturn(() => void checkLocationAccess().then(settle)),
  ];
  settle();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** For a visit under way, once she has read why. The visit goes on whatever she answers. */
export async function askToTrack(): Promise<void> {
  if (!givesFixes(await askForLocation())) return;
  await tracker.askForBackground().catch((error: unknown) => logError('background location unavailable', error));
}
