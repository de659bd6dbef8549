import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckRow, Chip } from '@/src/components/form';
import { Button, Sheet } from '@/src/components/shared';
import { Column, Inline } from '@/src/design-system';
import { formatMinuteOfDay, formatWeekday } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import { toggled } from '@/src/utils/toggled';
import { EVERY_DAY, PARTS_OF_DAY, WORKING_DAYS } from '@/src/utils/weeklyHours';

import { describeHours } from './describeHours';

const wording = words.account.availability;

interface DayHoursSheetProps {
  weekday: number;
  open: number[];
  onChange: (weekdays: number[], open: number[]) => void;
  onClose: () => void;
}

/** One day's half hours, opened one by one or six hours at a time. */
export function DayHoursSheet({ weekday, open, onChange, onClose }: DayHoursSheetProps): ReactElement {
  const setOpen = (halfHours: number[]): void => onChange([weekday], halfHours);
  const finishWith = (weekdays: number[], halfHours: number[]) => (): void => {
    onChange(weekdays, halfHours);
    onClose();
  };
  const shortcut = { fill: true, variant: 'secondary' } as const;
  return (
    <Sheet title={wording.hoursOf(formatWeekday(weekday))} onClose={onClose}>
      {PARTS_OF_DAY.map(({ name, halfHours }) => (
        <Column key={name} gap="xs">
          <CheckRow
            label={`${wording.parts[name]} ${describeHours(halfHours)}`}
            checked={halfHours.every((minute) => open.includes(minute))}
            onChange={(isOpen) =>
              setOpen(isOpen ? [...open, ...halfHours] : open.filter((minute) => !halfHours.includes(minute)))
            }
          />
          <Inline wrap gap="xs">
            {halfHours.map((minute) => (
              <View key={minute} style={styles.cell}>
                <Chip
                  role="checkbox"
                  label={formatMinuteOfDay(minute)}
                  selected={open.includes(minute)}
                  onPress={() => setOpen(toggled(open, minute))}
                />
              </View>
            ))}
          </Inline>
        </Column>
      ))}
      <Inline wrap gap="sm">
        <Button {...shortcut} label={wording.copyToWeekdays} onPress={finishWith(WORKING_DAYS, open)} />
        <Button {...shortcut} label={wording.copyToAll} onPress={finishWith(EVERY_DAY, open)} />
        <Button {...shortcut} label={wording.clearDay} onPress={finishWith([weekday], [])} />
      </Inline>
      <Button large label={wording.done} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '22%' } });
