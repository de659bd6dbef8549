import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/src/components/shared/Tappable';
import { AppText, colors, Column, gaps, Icon, radii, sizes } from '@/src/design-system';

interface CheckRowProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: 'checkbox' | 'switch';
  disabled?: boolean;
}

const MARKS = { checkbox: ['square-o', 'check-square'], switch: ['toggle-off', 'toggle-on'] } as const;

/** The whole row is the target. */
export function CheckRow({
  label,
  detail,
  checked,
  onChange,
  role = 'checkbox',
  disabled,
}: CheckRowProps): ReactElement {
  const [off, on] = MARKS[role];
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Column fill gap="none">
        <AppText variant="strong">{label}</AppText>
        {detail ? <AppText color="secondary">{detail}</AppText> : null}
      </Column>
      <Icon name={checked ? on : off} size="disc" color={checked ? 'primary' : 'outline'} />
    </Tappable>
  );
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** One of a few options. In a row that doesn't wrap, its label does. */
export function Chip({ label, selected, onPress, role = 'radio' }: ChipProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText variant="label" align="center" color={selected ? 'onPrimary' : 'ink'}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.md, paddingVertical: gaps.xs },
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: gaps.md,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
