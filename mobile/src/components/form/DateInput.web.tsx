import { chinaClock, chinaInstant } from '@home-nursing/domain';
import type { CSSProperties, ReactElement } from 'react';

import { AppText, colors, Column, gaps, radii, sizes, textStyles } from '@/src/design-system';
import { formatMinuteOfDay } from '@/src/i18n/dates';

import type { DateInputProps } from './DateInput';

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  const { date, minuteOfDay } = chinaClock(value);
  const change = (typed: string): void => {
    const picked = mode === 'date' ? chinaInstant(typed, minuteOfDay) : new Date(`${date}T${typed}+08:00`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  };
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <input
        type={mode}
        aria-label={label}
        value={mode === 'date' ? date : formatMinuteOfDay(minuteOfDay)}
        onChange={({ target }) => change(target.value)}
        style={look}
      />
    </Column>
  );
}

const look: CSSProperties = {
  ...textStyles.input,
  fontFamily: 'system-ui',
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.target,
  padding: gaps.md,
  borderRadius: radii.md,
  borderStyle: 'solid',
  borderWidth: sizes.hairline,
  borderColor: colors.outline,
};
