import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, textStyles, tones, type ColorRole, type TextRole, type Tone } from './theme';

interface AppTextProps extends TextProps {
  variant?: TextRole;
  color?: ColorRole;
  /** For text on a tone's tint. Takes the place of `color`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  tone,
  align,
  fill,
  style,
  ...text
}: AppTextProps): ReactElement {
  const look: TextStyle = {
    color: tone ? tones[tone].ink : colors[color],
    textAlign: align,
    maxWidth: '100%',
    ...(fill ? { flex: 1 } : { flexShrink: 1, minWidth: 0 }),
  };
  return <Text {...text} style={[textStyles[variant], look, style]} />;
}
