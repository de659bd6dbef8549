import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  colors,
  Column,
  IconDisc,
  Inline,
  radii,
  shadows,
  sizes,
  tones,
  type IconName,
  type Tone,
} from '@/src/design-system';

import { Tappable } from './Tappable';

interface CardProps {
  /** With `label`, heads the card with a tinted disc and small capitals. */
  icon?: IconName;
  label?: string;
  tone?: Tone;
  /** The status card's coloured edge. */
  edge?: boolean;
  aside?: ReactNode;
  onPress?: () => void;
  testID?: string;
  children: ReactNode;
}

export function Card({
  icon,
  label,
  tone = 'primary',
  edge,
  aside,
  onPress,
  testID,
  children,
}: CardProps): ReactElement {
  const body = (
    <Column
      gap="sm"
      padding="lg"
      testID={onPress ? undefined : testID}
      style={[styles.card, edge && { borderLeftWidth: sizes.edge, borderLeftColor: tones[tone].ink }]}
    >
      {icon && (
        <Inline wrap gap="sm">
          <IconDisc name={icon} tone={tone} />
          <AppText variant="overline" color="secondary" style={styles.label}>
            {label}
          </AppText>
          {aside}
        </Inline>
      )}
      {children}
    </Column>
  );
  return onPress ? (
    <Tappable testID={testID} onPress={onPress}>
      {body}
    </Tappable>
  ) : (
    body
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    ...shadows.card,
  },
  label: { flexGrow: 1 },
});
