import type { Nurse } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { CheckRow } from '@/src/components/form';
import { Card, showToast } from '@/src/components/shared';
import { useProfileChange } from '@/src/hooks/useNurse';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';

const { hall } = words;

export function AcceptingSwitch({ nurse }: { nurse: Nurse }): ReactElement {
  const change = useProfileChange();
  const isOn = change.isPending ? Boolean(change.variables.acceptingNow) : nurse.acceptingNow;
  const onError = (error: Error): void => showToast(describeFailure(error), { tone: 'danger' });
  return (
    <Card>
      <CheckRow
        role="switch"
        label={hall.acceptingNow}
        detail={isOn ? hall.acceptingOn : hall.acceptingOff}
        checked={isOn}
        disabled={change.isPending}
        onChange={(acceptingNow) => change.mutate({ acceptingNow }, { onError })}
      />
    </Card>
  );
}
