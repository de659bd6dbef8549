import { chinaClock, type Offer } from '@home-nursing/domain';
import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AcceptingSwitch } from '@/src/components/orders/AcceptingSwitch';
import { EmptyHall } from '@/src/components/orders/EmptyHall';
import { OfferCard } from '@/src/components/orders/OfferCard';
import { VerificationNotice } from '@/src/components/orders/VerificationNotice';
import { cardList, LoadStatus, RefreshButton, ScreenFrame } from '@/src/components/shared';
import { Column } from '@/src/design-system';
import { useNurse } from '@/src/hooks/useNurse';
import { useHallUpkeep, useOffers } from '@/src/hooks/useOffers';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { useSteadyOffers } from '@/src/hooks/useSteadyOffers';
import { words } from '@/src/i18n/words';
import { refreshHall } from '@/src/services/offers';
import { testIds } from '@/src/testing/testIds';

/** Three screens of cards each way, drawn a few at a time so that no frame takes long on a slow phone. */
const DRAWING = { initialNumToRender: 6, windowSize: 7, maxToRenderPerBatch: 2, updateCellsBatchingPeriod: 16 };

export default function OrderHallScreen(): ReactElement {
  const nurse = useNurse().data;
  const offers = useOffers();
  const { shown, touchHandlers, scrollHandlers } = useSteadyOffers(offers);
  const pull = usePullToRefresh(refreshHall);
  useHallUpkeep();
  const today = chinaClock(offers.savedAt ?? 0).date;
  const renderOffer = useCallback(({ item }: { item: Offer }) => <OfferCard offer={item} today={today} />, [today]);
  return (
    <ScreenFrame scroll={false} title={words.hall.title} action={<RefreshButton {...pull} />}>
      <Column fill {...touchHandlers}>
        <FlatList
          {...cardList}
          {...DRAWING}
          {...pull}
          {...scrollHandlers}
          testID={testIds.hallList}
          data={shown.data}
          renderItem={renderOffer}
          onEndReached={offers.loadMore}
          ListHeaderComponent={
            <Column>
              <AcceptingSwitch />
              <VerificationNotice nurse={nurse} />
              <LoadStatus of={shown} />
            </Column>
          }
          ListEmptyComponent={shown.data && <EmptyHall nurse={nurse} />}
        />
      </Column>
    </ScreenFrame>
  );
}
