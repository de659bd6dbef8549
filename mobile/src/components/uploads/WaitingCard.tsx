import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Notice, Tappable } from '@/src/components/shared';
import { AppText, colors, Column, gaps, Icon, Inline, sizes } from '@/src/design-system';
import { formatDayAndTime, formatTime } from '@/src/i18n/dates';
import { uploads } from '@/src/i18n/wording/uploads';
import type { VisitView, WaitingItem } from '@/src/services/outbox/visitView';

import { describeRefusal, nameOfItem } from './describeUpload';
import { RefusalChoices } from './RefusalChoices';
import { SyncMark } from './SyncMark';

function WaitingRow({ orderId, entry }: { orderId: string; entry: WaitingItem }): ReactElement {
  const { item, status, refusal } = entry;
  return (
    <Column gap="sm" style={styles.row}>
      <Inline gap="sm" wrap>
        <AppText color="secondary">{formatTime(item.at)}</AppText>
        <AppText variant="strong" style={styles.name}>
          {nameOfItem(item)}
        </AppText>
        <SyncMark state={{ status, refusal: null }} />
      </Inline>
      {refusal && (
        <>
          <Notice tone="danger" text={describeRefusal(refusal)} />
          <RefusalChoices orderId={orderId} refused={entry} />
        </>
      )}
    </Column>
  );
}

/** What waits on one visit, in the order that she recorded it. */
export const WaitingCard = memo(function WaitingCard({
  visit: { order, waiting },
}: {
  visit: VisitView;
}): ReactElement {
  const isHeldUp = waiting.slice(0, -1).some(({ refusal }) => refusal);
  return (
    <Card>
      <Tappable onPress={() => router.dismissTo(`/visit/${order.id}`)}>
        <Inline>
          <Column fill gap="none">
            <AppText variant="heading">{order.patientName}</AppText>
            <AppText color="secondary">{`${order.itemName} · ${formatDayAndTime(order.requestedAt)}`}</AppText>
          </Column>
          <Icon name="chevron-right" size="iconSmall" />
        </Inline>
      </Tappable>
      {waiting.map((entry) => (
        <WaitingRow key={entry.item.id} orderId={order.id} entry={entry} />
      ))}
      {isHeldUp && (
        <AppText variant="caption" color="secondary">
          {uploads.heldUp}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: gaps.sm, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
  name: { flexGrow: 1 },
});
