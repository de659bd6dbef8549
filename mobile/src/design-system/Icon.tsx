import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type ColorRole, type Tone } from './theme';

export type IconName = ComponentProps<typeof FontAwesome>['name'];

interface IconProps {
  name: IconName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'disc';
  color?: ColorRole;
  tone?: Tone;
}

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 'icon', color = 'secondary', tone }: IconProps): ReactElement {
  return <FontAwesome aria-hidden name={name} size={sizes[size]} color={tone ? tones[tone].ink : colors[color]} />;
}

export function IconDisc({
  name,
  tone = 'primary',
  large,
}: {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}): ReactElement {
  const diameter = large ? sizes.discLarge : sizes.disc;
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} tone={tone} size={large ? 'disc' : 'iconSmall'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
