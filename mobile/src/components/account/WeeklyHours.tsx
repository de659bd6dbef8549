import type { AvailabilitySlot } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/form';
import { Button, Card, FactRow, Notice } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import { formatMinuteOfDay, formatWeekday } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import { toggled } from '@/src/utils/toggled';
import {
  EVERY_DAY,
  HALF_HOURS,
  joinHalfHours,
  OFFICE_HALF_HOURS,
  openHalfHours,
  withHalfHours,
  WORKING_DAYS,
} from '@/src/utils/weeklyHours';

const wording = words.account.availability;

function describeDay(slots: AvailabilitySlot[], weekday: number): string {
  const spans = joinHalfHours(weekday, openHalfHours(slots, weekday)).map(
    ({ startMin, endMin }) => `${formatMinuteOfDay(startMin)}–${formatMinuteOfDay(endMin)}`,
  );
  return spans.join(', ') || wording.closed;
}

interface WeeklyHoursProps {
  slots: AvailabilitySlot[];
  onChange: (slots: AvailabilitySlot[]) => void;
}

/** The grid shows one day at a time: seven columns of thumb-sized cells don't fit a phone. */
export function WeeklyHours({ slots, onChange }: WeeklyHoursProps): ReactElement {
  const [day, setDay] = useState(1);
  const open = openHalfHours(slots, day);
  const set = (days: number[], halfHours: number[]): void => onChange(withHalfHours(slots, days, halfHours));
  return (
    <>
      <Card icon="calendar" label={wording.week}>
        {slots.length === 0 && <Notice tone="warning" text={wording.noHours} />}
        {EVERY_DAY.map((weekday) => (
          <FactRow key={weekday} label={formatWeekday(weekday)} value={describeDay(slots, weekday)} />
        ))}
        <Button variant="secondary" label={wording.officeHours} onPress={() => set(WORKING_DAYS, OFFICE_HALF_HOURS)} />
      </Card>
      <Card>
        <AppText color="secondary">{wording.weekHelp}</AppText>
        <Inline wrap gap="xs" role="radiogroup" aria-label={wording.week}>
          {EVERY_DAY.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday)}
              selected={weekday === day}
              onPress={() => setDay(weekday)}
            />
          ))}
        </Inline>
        <AppText variant="strong">{`${formatWeekday(day)} · ${describeDay(slots, day)}`}</AppText>
        <Inline wrap gap="xs">
          {HALF_HOURS.map((minute) => (
            <View key={minute} style={styles.cell}>
              <Chip
                role="checkbox"
                label={formatMinuteOfDay(minute)}
                selected={open.includes(minute)}
                onPress={() => set([day], toggled(open, minute))}
              />
            </View>
          ))}
        </Inline>
        <Inline wrap gap="sm">
          <Button fill variant="secondary" label={wording.copyToWeekdays} onPress={() => set(WORKING_DAYS, open)} />
          <Button fill variant="secondary" label={wording.copyToAll} onPress={() => set(EVERY_DAY, open)} />
          <Button fill variant="secondary" label={wording.clearDay} onPress={() => set([day], [])} />
        </Inline>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '22%' } });
