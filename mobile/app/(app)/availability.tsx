import type { ReactElement } from 'react';

import { ClosedDates } from '@/src/components/account/ClosedDates';
import { EditingFrame } from '@/src/components/account/EditingFrame';
import { useSetupStep } from '@/src/components/account/setup';
import { WeeklyHours } from '@/src/components/account/WeeklyHours';
import { AcceptingSwitch } from '@/src/components/orders/AcceptingSwitch';
import { LoadStatus } from '@/src/components/shared';
import { useEdits } from '@/src/hooks/useEdits';
import { useAvailability, useAvailabilityChange } from '@/src/hooks/useWorkSettings';
import { words } from '@/src/i18n/words';

const wording = words.account.availability;

export default function AvailabilityScreen(): ReactElement {
  const setup = useSetupStep('availability');
  const saved = useAvailability();
  const edits = useEdits(saved.data);
  const change = useAvailabilityChange();
  const hours = saved.data && { ...saved.data, ...edits.changes };

  return (
    <EditingFrame
      title={wording.title}
      isLoaded={Boolean(hours)}
      edits={edits}
      warning={hours?.slots.length === 0 ? wording.noHours : undefined}
      save={async () => hours && change.mutateAsync(hours)}
      setup={setup}
    >
      <LoadStatus of={saved} />
      {hours && (
        <>
          <AcceptingSwitch />
          <WeeklyHours slots={hours.slots} onChange={(slots) => edits.change({ slots })} />
          <ClosedDates exceptions={hours.exceptions} onChange={(exceptions) => edits.change({ exceptions })} />
        </>
      )}
    </EditingFrame>
  );
}
