import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { sharedStyle } from './sharedStyle';
import { colors, textStyles, tones, type ColorRole, type TextRole, type Tone } from './theme';

interface AppTextProps extends TextProps {
  variant?: TextRole;
  color?: ColorRole;
  /** For text on a tone's tint. Takes the place of `color`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
  fill?: boolean;
  /** Caps its growth with the phone's text size, for pinned text that would otherwise crowd out the screen. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  tone,
  align,
  fill,
  maxScale,
  style,
  ...text
}: AppTextProps): ReactElement {
  const look: TextStyle = {
    ...textStyles[variant],
    color: tone ? tones[tone].ink : colors[color],
    textAlign: align,
    maxWidth: '100%',
    ...(fill ? { flex: 1 } : { flexShrink: 1, minWidth: 0 }),
  };
  const cap = maxScale ? { maxFontSizeMultiplier: maxScale, dataSet: { maxFontScale: maxScale } } : null;
  return <Text {...text} {...cap} style={[sharedStyle(look), style]} />;
}
