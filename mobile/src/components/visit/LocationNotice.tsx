import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { useObserved } from '@/src/hooks/useObserved';
import { words } from '@/src/i18n/words';
import { askForLocation, locationAccess } from '@/src/services/location/position';
import { sensor } from '@/src/services/location/sensor';
import { askToTrack } from '@/src/services/location/tracking';

const wording = words.visit.access;

/** Says what keeps the phone from giving a good position, and offers the way to put it right. */
export function LocationNotice({ isUnderWay }: { isUnderWay: boolean }): ReactElement | null {
  const access = useObserved(locationAccess);
  if (access === null || access === 'granted') return null;
  const ask = isUnderWay ? askToTrack : askForLocation;
  const remedy = access === 'askable' ? ask : sensor.openSettings;
  const label = access === 'askable' ? wording.allow : wording.settings;
  return (
    <Notice tone="warning" text={wording[access]}>
      {remedy && <Button variant="plain" label={label} onPress={() => void remedy(access)} />}
    </Notice>
  );
}
