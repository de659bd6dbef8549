import type { Position } from '@home-nursing/domain';

import type { Unsubscribe } from '@/src/utils/observable';

export interface Fix extends Position {
  takenAt: number;
}

export type LocationAccess =
  | 'granted'
  /** Allowed, but only to within kilometres. */
  | 'approximate'
  /** Not asked yet, or denied in a way that lets the app ask again. */
  | 'askable'
  /** Only the phone's or browser's settings can allow it now. */
  | 'blocked'
  | 'switched_off';

export function givesFixes(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}

/** The phone's or the browser's source of positions. */
export interface Sensor {
  readAccess: () => Promise<LocationAccess>;
  askForAccess: () => Promise<LocationAccess>;
  /** Null where the app can't open the settings. */
  openSettings: ((access: LocationAccess) => Promise<void>) | null;
  /** Tells when she comes back to the app, perhaps from changing the permission. */
  onReturn: (listener: () => void) => Unsubscribe;
  watch: (onFix: (fix: Fix) => void) => Unsubscribe;
}

/** Logs the route. Starting it twice, or stopping it when it isn't running, does nothing. */
export interface Tracker {
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Asks to go on logging while the app is out of sight. */
  askForBackground: () => Promise<void>;
}
