import { formatYuan, type EarningState, type OrderState } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, STATE_TONES } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const STATE_WORDS = { ...words.common.orderState, ...words.common.earningState };

interface RecordLinkProps {
  orderId: string;
  title: string;
  detail?: string;
  state: OrderState | EarningState;
  at: string;
  cents: number;
}

/** A line of the records or of the ledger. Both open the order's record. */
export function RecordLink({ orderId, title, detail, state, at, cents }: RecordLinkProps): ReactElement {
  const isUnpaid = state === 'cancelled' || state === 'reversed';
  return (
    <Card onPress={() => router.push(`/record/${orderId}`)}>
      <Inline wrap gap="sm" align="flex-start" justify="space-between">
        <AppText variant="heading">{title}</AppText>
        <Badge tone={STATE_TONES[state]} label={STATE_WORDS[state]} />
      </Inline>
      {detail ? <AppText color="secondary">{detail}</AppText> : null}
      <Inline wrap gap="sm" justify="space-between">
        <AppText variant="label" color="secondary">
          {formatDayAndTime(at)}
        </AppText>
        <AppText variant="strong" color={isUnpaid ? 'secondary' : 'money'} style={isUnpaid && styles.unpaid}>
          {formatYuan(cents)}
        </AppText>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ unpaid: { textDecorationLine: 'line-through' } });
