import type { Offer } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AcceptingSwitch } from '@/src/components/orders/AcceptingSwitch';
import { EmptyHall } from '@/src/components/orders/EmptyHall';
import { OfferCard } from '@/src/components/orders/OfferCard';
import { VerificationNotice } from '@/src/components/orders/VerificationNotice';
import { Button, LoadStatus, screenBody, ScreenFrame } from '@/src/components/shared';
import { Column } from '@/src/design-system';
import { useNurse } from '@/src/hooks/useNurse';
import { useHallUpkeep, useOffers } from '@/src/hooks/useOffers';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { useSteadyOffers } from '@/src/hooks/useSteadyOffers';
import { words } from '@/src/i18n/words';
import { refreshHall } from '@/src/services/offers';
import { testIds } from '@/src/testing/testIds';

const NO_OFFERS: Offer[] = [];
const renderOffer = ({ item }: { item: Offer }): ReactElement => <OfferCard offer={item} />;

export default function OrderHallScreen(): ReactElement {
  const nurse = useNurse().data;
  const offers = useOffers();
  const { shown, touchHandlers, onScroll } = useSteadyOffers(offers.data ?? NO_OFFERS);
  const pull = usePullToRefresh(refreshHall);
  useHallUpkeep();
  return (
    <ScreenFrame
      scroll={false}
      title={words.hall.title}
      action={
        <Button
          iconOnly
          icon="refresh"
          variant="plain"
          label={words.common.refresh}
          busy={pull.refreshing}
          onPress={pull.onRefresh}
        />
      }
    >
      <Column fill {...touchHandlers}>
        <FlatList
          {...pull}
          testID={testIds.hallList}
          data={shown}
          renderItem={renderOffer}
          onScroll={onScroll}
          onEndReached={offers.loadMore}
          contentContainerStyle={screenBody}
          ListHeaderComponent={
            <Column>
              <VerificationNotice nurse={nurse} />
              {nurse && <AcceptingSwitch nurse={nurse} />}
              <LoadStatus of={offers} />
            </Column>
          }
          ListEmptyComponent={offers.data && <EmptyHall nurse={nurse} />}
        />
      </Column>
    </ScreenFrame>
  );
}
