import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const known = new Map<string, TextStyle | ViewStyle>();

/**
 * Registers each combination of the theme's roles once, when it is first drawn. On the web it then becomes CSS classes,
 * which draw faster than an inline style. Not for values without bound, such as a measured size.
 */
export function sharedStyle<Style extends TextStyle | ViewStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!known.has(key)) known.set(key, StyleSheet.create({ style }).style);
  return known.get(key) as Style;
}
