import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, colors, gaps, Inline, radii, sizes } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';

export function ChecklistProgress({ done, total }: { done: number; total: number }): ReactElement {
  const color = done === total ? 'money' : 'primary';
  return (
    <Inline gap="sm" style={styles.row}>
      <View aria-hidden style={styles.track}>
        <View style={{ flex: done, backgroundColor: colors[color] }} />
        <View style={{ flex: total - done }} />
      </View>
      <AppText variant="label" color={color}>
        {care.progress(done, total)}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: gaps.sm },
  track: {
    flex: 1,
    flexDirection: 'row',
    minWidth: sizes.target,
    height: gaps.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
});
