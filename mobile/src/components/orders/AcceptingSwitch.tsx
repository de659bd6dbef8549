import type { ReactElement } from 'react';

import { CheckRow } from '@/src/components/form';
import { Card } from '@/src/components/shared';
import { useShowToast } from '@/src/context/ToastContext';
import { useNurse, useProfileChange } from '@/src/hooks/useNurse';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';

const { hall } = words;

/** Moves at once, and moves back with the reason if the server didn't take the change. */
export function AcceptingSwitch(): ReactElement | null {
  const showToast = useShowToast();
  const nurse = useNurse().data;
  const change = useProfileChange();
  if (!nurse) return null;
  const whenOn = nurse.verification === 'verified' ? hall.acceptingOn : hall.acceptingOnceVerified;
  const isOn = change.isPending ? Boolean(change.variables.acceptingNow) : nurse.acceptingNow;
  const onError = (error: Error): void => showToast(describeFailure(error), { tone: 'danger' });
  return (
    <Card>
      <CheckRow
        role="switch"
        label={hall.acceptingNow}
        detail={isOn ? whenOn : hall.acceptingOff}
        checked={isOn}
        disabled={change.isPending}
        onChange={(acceptingNow) => change.mutate({ acceptingNow }, { onError })}
      />
    </Card>
  );
}
