import type { Order } from '@home-nursing/domain';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Tappable } from '@/src/components/shared';
import { useShowToast, type ShowToast } from '@/src/context/ToastContext';
import { AppText, colors, Column, gaps, Icon, Inline, radii, sizes, type IconName } from '@/src/design-system';
import { useUnreadCount } from '@/src/hooks/useUnreadChats';
import { formatDay, formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const { patient } = words.visit;

async function copyAddress(address: string, showToast: ShowToast): Promise<void> {
  if (await setStringAsync(address).catch(() => false)) showToast(patient.copied);
  else showToast(words.common.failure.unknown, { tone: 'danger' });
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="sm" style={styles.detail}>
      <Icon name={icon} size="iconSmall" />
      <AppText color="secondary">{text}</AppText>
    </Inline>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  isUrgent?: boolean;
  onPress: () => void;
}

function Shortcut({ icon, label, isUrgent, onPress }: ShortcutProps): ReactElement {
  const ink = isUrgent ? 'onPrimary' : 'primary';
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.shortcut, isUrgent && styles.urgent]}>
      <Icon name={icon} size="iconLarge" color={ink} />
      <AppText variant="label" align="center" color={ink}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function PatientNotes({ notes }: { notes: string }): ReactElement {
  return (
    <Column gap="none" padding="md" style={styles.notes}>
      <AppText variant="label" color="secondary">
        {patient.notes}
      </AppText>
      <AppText selectable>{notes}</AppText>
    </Column>
  );
}

export function PatientCard({ order, hidesNotes }: { order: Order; hidesNotes?: boolean }): ReactElement {
  const showToast = useShowToast();
  const { id, address, requestedAt, notes } = order;
  const unread = useUnreadCount(id);
  return (
    <Card icon="home" label={patient.title}>
      <AppText selectable variant="heading">
        {address}
      </AppText>
      <Column gap="none">
        <Detail icon="clock-o" text={`${formatDay(requestedAt)} ${formatTimeSpan(requestedAt, order.durationMin)}`} />
        <Detail icon="phone" text={order.patientPhoneMasked} />
      </Column>
      <Inline wrap gap="sm" align="stretch">
        <Shortcut icon="phone" label={patient.call} onPress={() => router.push(`/call/${id}`)} />
        <Shortcut
          icon="comment"
          label={unread > 0 ? patient.chatUnread(unread) : patient.chat}
          isUrgent={unread > 0}
          onPress={() => router.push(`/chat/${id}`)}
        />
        <Shortcut icon="copy" label={patient.copy} onPress={() => void copyAddress(address, showToast)} />
      </Inline>
      {notes && !hidesNotes ? <PatientNotes notes={notes} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: '100%' },
  notes: { borderRadius: radii.md, backgroundColor: colors.sunken },
  shortcut: {
    flexGrow: 1,
    minWidth: sizes.discLarge,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.xs,
    padding: gaps.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
  urgent: { backgroundColor: colors.primary },
});
