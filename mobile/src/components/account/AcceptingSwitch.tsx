import type { ReactElement } from 'react';

import { CheckRow } from '@/src/components/form';
import { Card, Notice } from '@/src/components/shared';
import { useNurse, useProfileChange } from '@/src/hooks/useNurse';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';

const wording = words.account.availability;

/** Takes effect at once, and shows only what the server has. */
export function AcceptingSwitch(): ReactElement | null {
  const nurse = useNurse().data;
  const change = useProfileChange();
  if (!nurse) return null;
  return (
    <Card>
      <CheckRow
        role="switch"
        label={wording.accepting}
        detail={nurse.acceptingNow ? undefined : wording.acceptingOff}
        checked={nurse.acceptingNow}
        disabled={change.isPending}
        onChange={(acceptingNow) => change.mutate({ acceptingNow })}
      />
      {change.isError && <Notice tone="danger" text={describeFailure(change.error)} />}
    </Card>
  );
}
