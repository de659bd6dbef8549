import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import { logError } from '@/src/logging/log';
import type { Unsubscribe } from '@/src/utils/observable';

import type { Fix, LocationAccess, Sensor } from './fix';
import { watchSystemLocation } from './systemLocation';

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  // No least distance, so that a nurse who stands still has a fresh fix too.
  distanceInterval: 0,
  // That dialog is Google's, and the watch would wait for it.
  mayShowUserSettingsDialog: false,
};

async function accessFrom(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switched_off';
  if (!permission.granted) return permission.canAskAgain ? 'askable' : 'blocked';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export function fixFrom({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, takenAt: timestamp };
}

/** Pauses while the app is out of sight, as expo-location's watch does. Only a visit's route is followed then. */
function watchSystemLocationInSight(onFix: (fix: Fix) => void): Unsubscribe {
  let stop: Unsubscribe | null = null;
  function follow(state: string): void {
    stop?.();
    stop = state === 'background' ? null : watchSystemLocation(onFix);
  }
  follow(AppState.currentState);
  const appState = AppState.addEventListener('change', follow);
  return () => {
    appState.remove();
    stop?.();
  };
}

export const sensor: Sensor = {
  readAccess: async () => accessFrom(await Location.getForegroundPermissionsAsync()),
  askForAccess: async () => accessFrom(await Location.requestForegroundPermissionsAsync()),
  openSettings: (access) =>
    access === 'switched_off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  onReturn: (listener) => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
      // Android's quick settings take only the focus. iOS has no such event.
      Platform.OS === 'android' ? AppState.addEventListener('focus', listener) : null,
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },
  watch: (onFix) => {
    const stopSystemWatch = watchSystemLocationInSight(onFix);
    const starting = Location.watchPositionAsync(WATCH, (location) => onFix(fixFrom(location))).catch(
      (error: unknown) => logError('position watch failed', error),
    );
    return () => {
      stopSystemWatch();
      void starting.then((subscription) => subscription?.remove());
    };
  },
};
