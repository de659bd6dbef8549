import type { Position } from '@home-nursing/domain';
import { requireOptionalNativeModule } from 'expo';

import type { Unsubscribe } from '@/src/utils/observable';

import type { Fix } from './fix';

/** The module in `mobile/modules/system-location`, which exists on Android alone. */
interface SystemLocation {
  addListener: (event: 'fix', listener: (fix: Position & { ageMs: number }) => void) => { remove: () => void };
}

/**
 * expo-location gets Android's positions from Google Play services, which most phones in mainland China lack.
 * This listens to Android's own providers beside it.
 */
export function watchSystemLocation(onFix: (fix: Fix) => void): Unsubscribe {
  const subscription = requireOptionalNativeModule<SystemLocation>('SystemLocation')?.addListener(
    'fix',
    ({ lat, lng, ageMs }) => onFix({ lat, lng, takenAt: Date.now() - ageMs }),
  );
  return () => subscription?.remove();
}
