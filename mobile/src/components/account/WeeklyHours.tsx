import type { AvailabilitySlot } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, FactRow, Tappable } from '@/src/components/shared';
import { AppText, colors, Column, gaps, Icon, Inline, sizes } from '@/src/design-system';
import { formatWeekday } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import {
  EVERY_DAY,
  HALF_HOURS,
  OFFICE_HALF_HOURS,
  openHalfHours,
  withHalfHours,
  WORKING_DAYS,
} from '@/src/utils/weeklyHours';

import { DayHoursSheet } from './DayHoursSheet';
import { describeHours } from './describeHours';

const wording = words.account.availability;

function DayRow({ weekday, open, onPress }: { weekday: number; open: number[]; onPress: () => void }): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.day}>
      <Column fill gap="xs">
        <FactRow label={formatWeekday(weekday)} value={describeHours(open)} />
        <Inline gap="none" style={styles.cells}>
          {HALF_HOURS.map((minute) => (
            <View key={minute} style={[styles.cell, open.includes(minute) && styles.openCell]} />
          ))}
        </Inline>
      </Column>
      <Icon name="chevron-right" size="iconSmall" />
    </Tappable>
  );
}

interface WeeklyHoursProps {
  slots: AvailabilitySlot[];
  onChange: (slots: AvailabilitySlot[]) => void;
}

/** The whole week at a glance. A day is edited in a sheet, since 336 thumb-sized cells don't fit a phone. */
export function WeeklyHours({ slots, onChange }: WeeklyHoursProps): ReactElement {
  const [editedDay, setEditedDay] = useState<number>();
  const set = (days: number[], halfHours: number[]): void => onChange(withHalfHours(slots, days, halfHours));
  return (
    <Card icon="calendar" label={wording.week}>
      <Button variant="secondary" label={wording.officeHours} onPress={() => set(WORKING_DAYS, OFFICE_HALF_HOURS)} />
      <Column gap="xs">
        {EVERY_DAY.map((weekday) => (
          <DayRow
            key={weekday}
            weekday={weekday}
            open={openHalfHours(slots, weekday)}
            onPress={() => setEditedDay(weekday)}
          />
        ))}
      </Column>
      <AppText color="secondary">{wording.weekHelp}</AppText>
      {editedDay !== undefined && (
        <DayHoursSheet
          weekday={editedDay}
          open={openHalfHours(slots, editedDay)}
          onChange={set}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
  cells: { gap: sizes.hairline },
  cell: { flex: 1, height: gaps.md, borderRadius: sizes.hairline, backgroundColor: colors.hairline },
  openCell: { backgroundColor: colors.primary },
});
