import type { Nurse } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow, Placeholder } from '@/src/components/shared';
import { Column } from '@/src/design-system';
import { useAvailability, useOfferings } from '@/src/hooks/useWorkSettings';
import { words } from '@/src/i18n/words';

const { hall } = words;

/** Names each of her own settings that keeps orders away, with the way to change it. */
export function EmptyHall({ nurse }: { nurse: Nurse | undefined }): ReactElement {
  const offerings = useOfferings().data;
  const availability = useAvailability().data;
  const checks = [
    { name: 'unverified', icon: 'id-card-o', path: '/profile', applies: nurse && nurse.verification !== 'verified' },
    { name: 'paused', icon: 'pause', path: '/availability', applies: nurse?.acceptingNow === false },
    { name: 'noOfferings', icon: 'medkit', path: '/offerings', applies: offerings?.itemIds.length === 0 },
    { name: 'noHours', icon: 'calendar', path: '/availability', applies: availability?.slots.length === 0 },
    { name: 'noHome', icon: 'home', path: '/profile', applies: nurse?.homeLat === null },
  ] as const;
  const obstacles = checks.filter(({ applies }) => applies);
  return (
    <Column>
      <Placeholder icon="inbox" title={hall.empty} help={obstacles.length === 0 ? hall.emptyHelp : undefined} />
      {obstacles.map(({ name, icon, path }) => (
        <LinkRow
          key={name}
          icon={icon}
          tone="warning"
          title={hall.obstacle[name]}
          detail={hall.open[path]}
          onPress={() => router.navigate(path)}
        />
      ))}
    </Column>
  );
}
