import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { visit as wording } from '@/src/i18n/wording/visit';
import { logError } from '@/src/logging/log';
import { phoneOutbox } from '@/src/services/outbox/phoneOutbox';
import { restoreSession } from '@/src/services/session';
import type { Unsubscribe } from '@/src/utils/observable';

import type { Tracker } from './fix';
import { logFix, logRoute, POINT_EVERY_MS } from './routeLog';
import { fixFrom } from './sensor';
import { watchSystemLocation } from './systemLocation';

const TASK = 'visit-route';

const UPDATES: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: POINT_EVERY_MS,
  // iOS doesn't resume by itself after a pause.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: { notificationTitle: wording.tracking.title, notificationBody: wording.tracking.body },
};

defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (error) return logError('route task failed', error);
  try {
    await restoreSession();
    await phoneOutbox();
    await logRoute(data.locations.map(fixFrom));
  } catch (failure) {
    logError('route not saved', failure);
  }
});

let stopSystemWatch: Unsubscribe | undefined;

export const tracker: Tracker = {
  start: async () => {
    // The task's foreground service keeps this watch going with the screen off.
    stopSystemWatch ??= watchSystemLocation(logFix);
    // Starting again only renews the options, and brings back a service that the system has killed.
    await Location.startLocationUpdatesAsync(TASK, UPDATES);
  },
  stop: async () => {
    stopSystemWatch?.();
    stopSystemWatch = undefined;
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
  askForBackground: async () => {
    // Only once: on Android each request leaves the app for the settings.
    const { status } = await Location.getBackgroundPermissionsAsync();
    if (status === 'undetermined') await Location.requestBackgroundPermissionsAsync();
  },
};
