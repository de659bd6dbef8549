import { act } from '@testing-library/react-native';

const tasks = new Map();
const runningTasks = new Map();
const watchers = new Set<(fix) => void>();

const INITIAL = {
  /** Null is a phone that gets no fix. */
  position: null as { lat: number; lng: number } | null,
  servicesEnabled: true,
  /** Each is 'granted', 'denied' or 'undetermined'. */
  permissions: { foreground: 'granted', background: 'granted' },
  /** What she answers when asked for an undetermined permission. */
  answer: 'granted',
};

const currentFix = () =>
  gps.position && {
    timestamp: Date.now(),
    coords: { latitude: gps.position.lat, longitude: gps.position.lng, accuracy: 10 },
  };

export const gps = {
  ...structuredClone(INITIAL),
  /** The options of the background updates that are running, if any. */
  backgroundUpdates: () => [...runningTasks.values()][0],
  watcherCount: () => watchers.size,
  /** Gives a fix to the foreground watchers and the background task. */
  moveTo: (position) =>
    act(async () => {
      gps.position = position;
      watchers.forEach((watcher) => watcher(currentFix()));
      for (const name of runningTasks.keys()) {
        await tasks.get(name)({ data: { locations: [currentFix()] }, error: null, executionInfo: { taskName: name } });
      }
    }),
  reset: () => void Object.assign(gps, structuredClone(INITIAL)),
};

async function permission(kind) {
  const status = gps.permissions[kind];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

function request(kind) {
  if (gps.permissions[kind] === 'undetermined') gps.permissions[kind] = gps.answer;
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
  getLastKnownPositionAsync: async () => {
    requirePermission();
    return currentFix();
  },
  getCurrentPositionAsync: async () => {
    requirePermission();
    if (!gps.position) throw new Error('Current location is unavailable');
    return currentFix();
  },
  watchPositionAsync: async (_options, watcher) => {
    requirePermission();
    watchers.add(watcher);
    setTimeout(() => gps.position && watchers.has(watcher) && watcher(currentFix()));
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

export const taskManagerModule = {
  defineTask: (name, task) => void tasks.set(name, task),
  isTaskDefined: (name) => tasks.has(name),
  isTaskRegisteredAsync: async (name) => runningTasks.has(name),
};
