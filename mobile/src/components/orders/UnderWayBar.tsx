import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/src/components/shared';
import { AppText, colors, gaps, Icon } from '@/src/design-system';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { words } from '@/src/i18n/words';

/** Above the tabs, so that the visit under way is one tap from each. */
export function UnderWayBar(): ReactElement | null {
  const { underWay } = useOpenVisits();
  if (!underWay) return null;
  const { order, progress } = underWay;
  const summary = `${words.common.orderState[progress.state]} · ${order.itemName}`;
  return (
    <Tappable
      aria-label={`${summary}. ${words.hall.visits.resume}`}
      onPress={() => router.push(`/visit/${order.id}`)}
      style={styles.bar}
    >
      <Icon name="location-arrow" color="onPrimary" />
      <AppText fill variant="strong" color="onPrimary">
        {summary}
      </AppText>
      <Icon name="chevron-right" size="iconSmall" color="onPrimary" />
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
    backgroundColor: colors.primary,
  },
});
