import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { Fix, LocationAccess, Sensor } from './fix';

// No least distance, so that a nurse who stands still has a fresh fix too.
const WATCH = { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 0 };

async function accessFrom(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switched_off';
  if (!permission.granted) return permission.canAskAgain ? 'askable' : 'blocked';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export function fixFrom({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, takenAt: timestamp };
}

export const sensor: Sensor = {
  readAccess: async () => accessFrom(await Location.getForegroundPermissionsAsync()),
  askForAccess: async () => accessFrom(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  watch: async (onFix) => {
    const subscription = await Location.watchPositionAsync(WATCH, (location) => onFix(fixFrom(location)));
    return () => subscription.remove();
  },
};
