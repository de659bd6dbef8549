import type { Position } from '@home-nursing/domain';

import { logError } from '@/src/logging/log';
import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

import { givesFixes, type Fix, type LocationAccess } from './fix';
import { sensor } from './sensor';

export const FRESH_MS = 30_000;
const WAIT_MS = 10_000;

const latest = createObservable<Fix | null>(null);
const access = createObservable<LocationAccess | null>(null);
let watchers = 0;
let stopWatch: Unsubscribe | undefined;

export const latestFix: Observable<Fix | null> = latest;
/** Null until it has been read. */
export const locationAccess: Observable<LocationAccess | null> = access;

const isFresh = ({ takenAt }: Fix): boolean => Date.now() - takenAt <= FRESH_MS;

/** Runs the sensor only while somebody wants it and it is allowed. */
function settleWatch(): void {
  if (watchers > 0 && givesFixes(access.get())) {
    // A watch may open with the phone's last known position, however old.
    stopWatch ??= sensor.watch((fix) => isFresh(fix) && latest.set(fix));
  } else {
    stopWatch?.();
    stopWatch = undefined;
  }
}

async function learnAccess(reading: Promise<LocationAccess>): Promise<LocationAccess> {
  const learnt = await reading.catch((error: unknown): LocationAccess => {
    logError('location unavailable', error);
    return 'switched_off';
  });
  // What was found under another permission says nothing under this one.
  if (learnt !== access.get()) latest.set(null);
  access.set(learnt);
  settleWatch();
  return learnt;
}

/** Reads the permission again, as after a trip to the settings. It never prompts. */
export function checkLocationAccess(): Promise<LocationAccess> {
  return learnAccess(sensor.readAccess());
}

/** Prompts only if the system would still show its question. */
export async function askForLocation(): Promise<LocationAccess> {
  const current = await checkLocationAccess();
  return current === 'askable' ? learnAccess(sensor.askForAccess()) : current;
}

/** Keeps `freshFix` supplied until the result is called. It never prompts. */
export function keepFixFresh(): Unsubscribe {
  watchers += 1;
  void checkLocationAccess();
  return () => {
    watchers -= 1;
    settleWatch();
  };
}

/** The watch's latest position, if it is at most 30 s old. */
export function freshFix(): Position | null {
  const fix = latest.get();
  return fix && isFresh(fix) ? { lat: fix.lat, lng: fix.lng } : null;
}

/** What a step may record. An approximate position is kilometres out, and proves nothing either way. */
export function preciseFix(): Position | null {
  return access.get() === 'granted' ? freshFix() : null;
}

function nextFix(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, WAIT_MS);
    const unsubscribe = latest.subscribe(() => freshFix() && finish());
    const release = keepFixFresh();
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      release();
      resolve(freshFix());
    }
  });
}

/** Asks for the permission if need be, then waits 10 s at most. It never rejects. */
export async function waitForFix(): Promise<Position | null> {
  return givesFixes(await askForLocation()) ? (freshFix() ?? nextFix()) : null;
}

/** Like `waitForFix`, but it doesn't wait for a position that would only be approximate. */
export async function waitForPreciseFix(): Promise<Position | null> {
  return (await askForLocation()) === 'granted' ? (freshFix() ?? nextFix()) : null;
}

/** Like `waitForFix`, but it never prompts. */
export async function fixIfPermitted(): Promise<Position | null> {
  return givesFixes(await checkLocationAccess()) ? (freshFix() ?? nextFix()) : null;
}
