import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { sharedStyle } from './sharedStyle';
import { gaps, type Gap } from './theme';

interface LayoutProps extends ViewProps {
  gap?: Gap;
  padding?: Gap;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children from top to bottom. */
export function Column({ gap = 'md', padding, align, justify, fill, style, ...view }: LayoutProps): ReactElement {
  const layout: ViewStyle = {
    gap: gaps[gap],
    padding: padding && gaps[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...view} style={[sharedStyle(layout), style]} />;
}

/** Children side by side. With `wrap`, they move to the next line on a narrow screen or with large text. */
export function Inline({ wrap, align = 'center', style, ...rest }: LayoutProps & { wrap?: boolean }): ReactElement {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...rest} align={align} style={[sharedStyle(direction), style]} />;
}
