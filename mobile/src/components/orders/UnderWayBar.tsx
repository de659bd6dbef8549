import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { words } from '@/src/i18n/words';

import { LinkBar } from './LinkBar';

/** Above the tabs, so that the visit under way is one tap from each. */
export function UnderWayBar(): ReactElement | null {
  const { underWay } = useOpenVisits();
  if (!underWay) return null;
  const { order, progress } = underWay;
  return (
    <LinkBar
      icon="location-arrow"
      text={`${words.common.orderState[progress.state]} · ${order.itemName}`}
      purpose={words.hall.visits.resume}
      onPress={() => router.navigate(`/visit/${order.id}`)}
    />
  );
}
