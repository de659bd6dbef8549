import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/src/components/shared/Button';
import { AppText, Column } from '@/src/design-system';
import { formatDate, formatTime } from '@/src/i18n/dates';

export interface DateInputProps {
  label: string;
  /** Which part of `value` she changes, on China's calendar and clock. Use one of each for a date and time. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  // Android resets its open dialog whenever a handler changes, so these two never do.
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback((_event: unknown, picked: Date) => {
    // Android's dialog reports once and closes. The wheel of iOS reports each turn.
    setOpen(Platform.OS === 'ios');
    latestOnChange.current(picked);
  }, []);

  const shown = mode === 'date' ? formatDate(value) : formatTime(value);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Button
        variant="secondary"
        icon={mode === 'date' ? 'calendar' : 'clock-o'}
        label={shown}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          display={Platform.OS === 'android' && mode === 'date' ? 'calendar' : 'spinner'}
          timeZoneName="Asia/Shanghai"
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </Column>
  );
}
