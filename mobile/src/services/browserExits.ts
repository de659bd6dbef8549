import type { Unsubscribe } from '@/src/utils/observable';

/** On a phone, every way back goes through the router. */
export function holdBrowserExits(_onBack: () => void): Unsubscribe {
  return () => undefined;
}
