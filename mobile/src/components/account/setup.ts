import { router, useLocalSearchParams } from 'expo-router';

import { words } from '@/src/i18n/words';

const wording = words.account.setup;

/** A new nurse goes through three of the Me tab's screens in turn, each opened with `?setup=1`. */
export const SETUP_START = '/profile?setup=1';

export interface SetupStep {
  position: number;
  /** Of the button that saves and leads on. */
  label: string;
  goOn: () => void;
}

function finishSetup(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

const STEPS = {
  profile: { position: 1, label: wording.toOfferings, goOn: () => router.push('/offerings?setup=1') },
  offerings: { position: 2, label: wording.toHours, goOn: () => router.push('/availability?setup=1') },
  availability: { position: 3, label: wording.toHall, goOn: finishSetup },
} satisfies Record<string, SetupStep>;

export const SETUP_LENGTH = Object.keys(STEPS).length;

/** Undefined when the screen was opened from Me. */
export function useSetupStep(screen: keyof typeof STEPS): SetupStep | undefined {
  return useLocalSearchParams<{ setup?: string }>().setup ? STEPS[screen] : undefined;
}
