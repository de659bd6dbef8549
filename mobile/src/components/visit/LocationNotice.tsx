import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { useObserved } from '@/src/hooks/useObserved';
import { words } from '@/src/i18n/words';
import { locationAccess } from '@/src/services/location/position';
import { sensor } from '@/src/services/location/sensor';
import { askToTrack } from '@/src/services/location/tracking';

const wording = words.visit.access;

/** Says what keeps the phone from giving a good position, and offers the way to put it right. */
export function LocationNotice(): ReactElement | null {
  const access = useObserved(locationAccess);
  if (access === null || access === 'granted') return null;
  const remedy = access === 'askable' ? askToTrack : sensor.openSettings;
  const label = access === 'askable' ? wording.allow : wording.settings;
  return (
    <Notice tone="warning" text={wording[access]}>
      {remedy && <Button variant="plain" label={label} onPress={() => void remedy()} />}
    </Notice>
  );
}
