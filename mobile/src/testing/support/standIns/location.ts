import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

const tasks = new Map();
const runningTasks = new Map();
const watchers = new Set<(fix) => void>();
const systemWatchers = new Set<(fix) => void>();

const INITIAL = {
  /** Null is a phone that gets no fix. */
  position: null as { lat: number; lng: number } | null,
  /** What Android's network provider answers, as from Wi-Fi indoors. */
  networkPosition: null as { lat: number; lng: number } | null,
  /** How old the position is that a watch opens with. */
  ageMs: 0,
  servicesEnabled: true,
  isPrecise: true,
  /** Android asks once more after a first refusal. */
  asksAgain: false,
  /** expo-location never answers, as on an Android phone without Google Play services. */
  hangs: false,
  /** Each is 'granted', 'denied' or 'undetermined'. */
  permissions: { foreground: 'granted', background: 'granted' },
  /** What she answers when asked for an undetermined permission. */
  answer: 'granted',
};

const fixAt = ({ lat, lng }, ageMs = 0) => ({
  timestamp: Date.now() - ageMs,
  coords: { latitude: lat, longitude: lng, accuracy: 10 },
});
const currentFix = (ageMs = 0) => gps.position && fixAt(gps.position, ageMs);

export const gps = {
  ...structuredClone(INITIAL),
  /** The options of the background updates that are running, if any. */
  backgroundUpdates: () => [...runningTasks.values()][0],
  watcherCount: () => watchers.size + systemWatchers.size,
  /** Gives a fix to the foreground watchers and the background task. */
  moveTo: (position, ageMs = 0) =>
    act(async () => {
      gps.position = position;
      if (ageMs === 0) systemWatchers.forEach((watcher) => watcher(currentFix()));
      if (gps.hangs) return;
      watchers.forEach((watcher) => watcher(currentFix(ageMs)));
      for (const name of runningTasks.keys()) {
        await tasks.get(name)({
          data: { locations: [currentFix(ageMs)] },
          error: null,
          executionInfo: { taskName: name },
        });
      }
    }),
  reset: () => void Object.assign(gps, structuredClone(INITIAL)),
};

async function permission(kind) {
  const status = gps.permissions[kind];
  const [precise, approximate] = Platform.OS === 'ios' ? ['full', 'reduced'] : ['fine', 'coarse'];
  const details = { [Platform.OS]: { accuracy: gps.isPrecise ? precise : approximate } };
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' || gps.asksAgain, ...details };
}

function request(kind) {
  if (gps.permissions[kind] === 'undetermined' || gps.asksAgain) gps.permissions[kind] = gps.answer;
  return permission(kind);
}

function requirePermission() {
  if (gps.permissions.foreground !== 'granted') throw new Error('Not authorized to use location services');
}

export const locationModule = {
  getForegroundPermissionsAsync: () => permission('foreground'),
  getBackgroundPermissionsAsync: () => permission('background'),
  requestForegroundPermissionsAsync: jest.fn(() => request('foreground')),
  requestBackgroundPermissionsAsync: jest.fn(() => request('background')),
  hasServicesEnabledAsync: async () => gps.servicesEnabled,
  watchPositionAsync: async (_options, watcher) => {
    requirePermission();
    if (gps.hangs) return new Promise(() => undefined);
    watchers.add(watcher);
    setTimeout(() => gps.position && watchers.has(watcher) && watcher(currentFix(gps.ageMs)));
    return { remove: () => watchers.delete(watcher) };
  },
  startLocationUpdatesAsync: async (name, options) => {
    requirePermission();
    if (!tasks.has(name)) throw new Error(`Task '${name}' is not defined`);
    runningTasks.set(name, options);
  },
  stopLocationUpdatesAsync: async (name) => {
    if (!runningTasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
  hasStartedLocationUpdatesAsync: async (name) => runningTasks.has(name),
};

/** Android's own providers. A watch gives only new positions, never the last known one. */
export const geolocationModule = {
  setRNConfiguration: () => undefined,
  watchPosition: (watcher) => {
    systemWatchers.add(watcher);
    return watcher;
  },
  clearWatch: (watcher) => void systemWatchers.delete(watcher),
  getCurrentPosition: (give) => gps.networkPosition && setTimeout(() => give(fixAt(gps.networkPosition))),
};

export const taskManagerModule = {
  defineTask: (name, task) => void tasks.set(name, task),
  isTaskDefined: (name) => tasks.has(name),
  isTaskRegisteredAsync: async (name) => runningTasks.has(name),
};
