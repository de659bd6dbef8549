import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/src/components/shared';
import { AppText, colors, gaps, Icon, tones, type IconName, type Tone } from '@/src/design-system';

interface LinkBarProps {
  icon: IconName;
  text: string;
  /** Where it leads, which is only spoken. */
  purpose: string;
  /** Without one, it has the primary colour. */
  tone?: Tone;
  onPress: () => void;
}

/** A strip across the screen, above the tabs. */
export function LinkBar({ icon, text, purpose, tone, onPress }: LinkBarProps): ReactElement {
  const ink = { color: 'onPrimary', tone } as const;
  return (
    <Tappable
      aria-label={`${text}. ${purpose}`}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: tone ? tones[tone].tint : colors.primary }]}
    >
      <Icon name={icon} {...ink} />
      <AppText fill variant={tone ? 'label' : 'strong'} {...ink}>
        {text}
      </AppText>
      <Icon name="chevron-right" size="iconSmall" {...ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.sm,
  },
});
