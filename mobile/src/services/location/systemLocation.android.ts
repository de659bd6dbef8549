// expo-location gets Android's positions from Google Play services, which most phones in mainland China lack.
// This listens to Android's own providers beside it.
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

import type { Unsubscribe } from '@/src/utils/observable';

import type { Fix, Sensor } from './fix';

const SATELLITES_COUNT_FOR_MS = 8000;

const listeners = new Set<(fix: Fix) => void>();
let stopProviders: Unsubscribe | undefined;

/** Stamped on arrival, because a satellite's clock and the phone's may differ. */
function report({ coords }: GeolocationResponse): void {
  listeners.forEach((listener) => listener({ lat: coords.latitude, lng: coords.longitude, takenAt: Date.now() }));
}

/** The screens already say when there is no position, and why. */
const ignoreFailure = (): void => undefined;

function startProviders(): Unsubscribe {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  let satellitesCountUntil = 0;
  const watchId = Geolocation.watchPosition(
    (position) => {
      satellitesCountUntil = Date.now() + SATELLITES_COUNT_FOR_MS;
      report(position);
    },
    ignoreFailure,
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
  // A network position is rougher, so it serves only where satellites don't, as indoors.
  function askNetwork(): void {
    if (Date.now() < satellitesCountUntil) return;
    const options = { enableHighAccuracy: false, maximumAge: 0, timeout: SATELLITES_COUNT_FOR_MS };
    Geolocation.getCurrentPosition(
      (position) => Date.now() >= satellitesCountUntil && report(position),
      ignoreFailure,
      options,
    );
  }
  askNetwork();
  const timer = setInterval(askNetwork, SATELLITES_COUNT_FOR_MS);
  return () => {
    clearInterval(timer);
    Geolocation.clearWatch(watchId);
  };
}

/** The library mixes up the ids of two watches, so there is one. It restarts, in case she has allowed more since. */
function restartProviders(): void {
  stopProviders?.();
  stopProviders = listeners.size > 0 ? startProviders() : undefined;
}

export const watchSystemLocation: Sensor['watch'] = (onFix) => {
  listeners.add(onFix);
  restartProviders();
  return () => {
    listeners.delete(onFix);
    restartProviders();
  };
};
