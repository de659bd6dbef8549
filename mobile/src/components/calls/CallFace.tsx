import type { ReactElement } from 'react';

import { AppText, Column, IconDisc } from '@/src/design-system';
import type { CallState } from '@/src/services/calls/patientCall';

import { CallLength } from './CallLength';
import { describeCall } from './callStatus';

/** Who is being called, and how it goes. */
export function CallFace({ patientName, state }: { patientName?: string; state: CallState }): ReactElement {
  const { headline, advice, tone } = describeCall(state);
  const talkingSince = state.phase === 'connected' || state.phase === 'interrupted' ? state.connectedAt : null;
  return (
    <Column align="center" justify="center" gap="lg" style={{ flexGrow: 1 }}>
      <IconDisc large name="phone" tone={tone} />
      {patientName && (
        <AppText variant="title" align="center">
          {patientName}
        </AppText>
      )}
      <Column role="status" aria-live="polite" align="center" gap="sm">
        <AppText variant="heading" tone={tone} align="center">
          {headline}
        </AppText>
        {state.phase === 'dialled' && (
          <AppText selectable variant="title" align="center">
            {state.maskedNumber}
          </AppText>
        )}
        {advice && (
          <AppText color="secondary" align="center">
            {advice}
          </AppText>
        )}
      </Column>
      {talkingSince && <CallLength since={talkingSince} />}
    </Column>
  );
}
