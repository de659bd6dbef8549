import type { LocationAccess, Sensor } from './fix';

const ACCESS: Record<PermissionState, LocationAccess> = { granted: 'granted', prompt: 'askable', denied: 'blocked' };
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const REWATCH_MS = 15_000;
const ASK_TIMEOUT_MS = 1000;

// Safari goes on reporting "prompt" after she has answered.
let answer: LocationAccess | undefined;

async function readAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return (state === 'prompt' && answer) || ACCESS[state];
}

export const sensor: Sensor = {
  readAccess,
  askForAccess: async () => {
    // A browser asks only when a position is wanted. The timeout starts once she has allowed it.
    answer = await new Promise<LocationAccess>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
        { timeout: ASK_TIMEOUT_MS },
      ),
    );
    return readAccess();
  },
  openSettings: null,
  onReturn: (listener) => {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
  watch: (onFix) => {
    const begin = (): number =>
      navigator.geolocation.watchPosition(
        ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, takenAt: Date.now() }),
        null,
        OPTIONS,
      );
    let watchId = begin();
    // A browser reports only movement, so a fix taken while she stands still would grow stale.
    const timer = setInterval(() => {
      navigator.geolocation.clearWatch(watchId);
      watchId = begin();
    }, REWATCH_MS);
    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
