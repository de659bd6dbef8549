import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { visit as wording } from '@/src/i18n/wording/visit';
import { logError } from '@/src/logging/log';
import { phoneOutbox } from '@/src/services/outbox/phoneOutbox';
import { restoreSession } from '@/src/services/session';

import type { Tracker } from './fix';
import { logRoute, POINT_EVERY_MS } from './routeLog';
import { fixFrom } from './sensor';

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

export const tracker: Tracker = {
  // Starting again only renews the options, and brings back a service that the system has killed.
  start: () => Location.startLocationUpdatesAsync(TASK, UPDATES),
  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
  askForBackground: async () => {
    // Only once: on Android each request leaves the app for the settings.
    const { status } = await Location.getBackgroundPermissionsAsync();
    if (status === 'undetermined') await Location.requestBackgroundPermissionsAsync();
  },
};
