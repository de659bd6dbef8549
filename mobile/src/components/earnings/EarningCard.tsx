import type { Earning } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryCard, STATE_TONES } from '@/src/components/shared';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

export function EarningCard({ earning }: { earning: Earning }): ReactElement {
  const { orderId, itemName, state, createdAt, amountCents } = earning;
  return (
    <EntryCard
      title={itemName}
      badge={{ tone: STATE_TONES[state], label: words.common.earningState[state] }}
      time={formatDayAndTime(createdAt)}
      cents={amountCents}
      isVoid={state === 'reversed'}
      onPress={() => router.push(`/record/${orderId}`)}
    />
  );
}
