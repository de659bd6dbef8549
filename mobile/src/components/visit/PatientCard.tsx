import type { Order } from '@home-nursing/domain';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Card, showToast } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import { useUnreadCount } from '@/src/hooks/useUnreadChats';
import { formatDay, formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const { patient } = words.visit;

async function copyAddress(address: string): Promise<void> {
  if (await setStringAsync(address).catch(() => false)) showToast(patient.copied);
  else showToast(words.common.failure.unknown, { tone: 'danger' });
}

export function PatientCard({ order }: { order: Order }): ReactElement {
  const unread = useUnreadCount(order.id);
  const when = `${formatDay(order.requestedAt)} ${formatTimeSpan(order.requestedAt, order.durationMin)}`;
  return (
    <Card icon="home" label={when}>
      <AppText selectable variant="heading">
        {order.address}
      </AppText>
      <AppText color="secondary">{order.patientPhoneMasked}</AppText>
      {order.notes ? (
        <>
          <AppText variant="label" color="secondary">
            {patient.notes}
          </AppText>
          <AppText selectable>{order.notes}</AppText>
        </>
      ) : null}
      <Inline wrap gap="sm">
        <Button
          fill
          variant="secondary"
          icon="phone"
          label={patient.call}
          onPress={() => router.push(`/call/${order.id}`)}
        />
        <Button
          fill
          variant={unread > 0 ? 'primary' : 'secondary'}
          icon="comment"
          label={unread > 0 ? patient.chatUnread(unread) : patient.chat}
          onPress={() => router.push(`/chat/${order.id}`)}
        />
      </Inline>
      <Button variant="secondary" icon="copy" label={patient.copy} onPress={() => void copyAddress(order.address)} />
    </Card>
  );
}
