import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, colors, gaps, radii } from '@/src/design-system';

const MOST_SHOWN = 99;

/** The red count on a tab, whose own label speaks it. */
export function UnreadMark({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.mark, style]}>
      <AppText variant="caption" color="onPrimary" align="center">
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: gaps.lg, paddingHorizontal: gaps.xs, borderRadius: radii.pill, backgroundColor: colors.danger },
});
