import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, colors, gaps, Icon, opacities, radii, sizes, type IconName } from '@/src/design-system';

import { Tappable } from './Tappable';

const LOOKS = {
  primary: ['primary', 'onPrimary'],
  secondary: ['primaryTint', 'primary'],
  danger: ['danger', 'onPrimary'],
  plain: ['card', 'ink'],
  /** Says that the last tap worked. */
  done: ['money', 'onPrimary'],
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  /** For the next step, in the pinned bar. */
  large?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, iconOnly, large, fill, busy, disabled, testID } = props;
  const [ground, ink] = LOOKS[variant];
  return (
    <Tappable
      aria-label={label}
      testID={testID}
      disabled={busy || disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[ground] },
        !iconOnly && styles.padded,
        large && styles.large,
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      {!iconOnly && (
        <AppText variant={large ? 'heading' : 'strong'} align="center" color={ink}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.xl,
    flexDirection: 'row',
    gap: gaps.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  padded: { paddingHorizontal: gaps.lg, paddingVertical: gaps.sm },
  large: { minHeight: sizes.mainTarget },
  fill: { flexGrow: 1 },
  disabled: { opacity: opacities.disabled },
});
