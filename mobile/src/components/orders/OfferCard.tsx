import type { Offer } from '@home-nursing/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Badge, Card } from '@/src/components/shared';
import { words } from '@/src/i18n/words';
import { testIds } from '@/src/testing/testIds';

import { IconLine, StateMark, TimeAndFee, TitleAndMark } from './cardParts';
import { describePlace, describeTime, PLACE_ICONS } from './describeOffer';

/** `today` changes at midnight, when "Tomorrow" on an unchanged offer must become "Today". */
export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer; today: string }): ReactElement {
  return (
    <Card testID={testIds.orderCard(offer.id)} onPress={() => router.navigate(`/order/${offer.id}`)}>
      <TitleAndMark title={offer.itemName}>
        {offer.clash ? <Badge tone="warning" label={words.hall.clashMark} /> : <StateMark state={offer.state} />}
      </TitleAndMark>
      <IconLine icon={PLACE_ICONS[offer.kind]} text={describePlace(offer)} />
      <TimeAndFee time={describeTime(offer)} feeCents={offer.feeCents} />
    </Card>
  );
});
