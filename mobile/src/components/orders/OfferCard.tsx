import type { Offer } from '@home-nursing/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Badge, Card } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { testIds } from '@/src/testing/testIds';

import { IconLine, StateMark, TitleAndFee } from './cardParts';
import { describePlace, describeTime } from './describeOffer';

export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer }): ReactElement {
  return (
    <Card testID={testIds.orderCard(offer.id)} onPress={() => router.push(`/order/${offer.id}`)}>
      <TitleAndFee title={offer.itemName} feeCents={offer.feeCents} />
      <IconLine icon="clock-o" text={describeTime(offer)} />
      <IconLine icon={offer.kind === 'visit' ? 'map-marker' : 'comments-o'} text={describePlace(offer)} />
      <Inline wrap gap="sm">
        <StateMark state={offer.state} />
        {offer.clash && <Badge tone="warning" label={words.hall.clashMark} />}
      </Inline>
    </Card>
  );
});
