import type { Offer } from '@home-nursing/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { EntryCard, orderBadge } from '@/src/components/shared';
import { words } from '@/src/i18n/words';
import { testIds } from '@/src/testing/testIds';

import { describePlace, describeTime, PLACE_ICONS } from './describeOffer';
import { IconLine } from './IconLine';

/** `today` changes at midnight, when "Tomorrow" on an unchanged offer must become "Today". */
export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer; today: string }): ReactElement {
  return (
    <EntryCard
      testID={testIds.orderCard(offer.id)}
      title={offer.itemName}
      badge={offer.clash ? { tone: 'warning', label: words.hall.clashMark } : orderBadge(offer.state)}
      time={describeTime(offer)}
      cents={offer.feeCents}
      onPress={() => router.push(`/order/${offer.id}`)}
    >
      <IconLine icon={PLACE_ICONS[offer.kind]} text={describePlace(offer)} />
    </EntryCard>
  );
});
