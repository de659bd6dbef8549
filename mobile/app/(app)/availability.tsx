import type { Availability } from '@home-nursing/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AcceptingSwitch } from '@/src/components/account/AcceptingSwitch';
import { ClosedDates } from '@/src/components/account/ClosedDates';
import { EditingFrame } from '@/src/components/account/EditingFrame';
import { WeeklyHours } from '@/src/components/account/WeeklyHours';
import { LoadStatus } from '@/src/components/shared';
import { useEdits } from '@/src/hooks/useEdits';
import { useAvailability, useAvailabilityChange } from '@/src/hooks/useWorkSettings';
import { words } from '@/src/i18n/words';

const TO_HALL = { label: words.account.setup.toHall, go: () => router.dismissTo('/') };

export default function AvailabilityScreen(): ReactElement {
  const { setup } = useLocalSearchParams<{ setup?: string }>();
  const saved = useAvailability();
  const edits = useEdits<Availability>();
  const change = useAvailabilityChange();
  const hours = saved.data && { ...saved.data, ...edits.changes };

  return (
    <EditingFrame
      title={words.account.availability.title}
      isLoaded={Boolean(hours)}
      edits={edits}
      save={async () => hours && change.mutateAsync(hours)}
      onward={setup ? TO_HALL : undefined}
    >
      <LoadStatus of={saved} />
      <AcceptingSwitch />
      {hours && (
        <>
          <WeeklyHours slots={hours.slots} onChange={(slots) => edits.change({ slots })} />
          <ClosedDates exceptions={hours.exceptions} onChange={(exceptions) => edits.change({ exceptions })} />
        </>
      )}
    </EditingFrame>
  );
}
