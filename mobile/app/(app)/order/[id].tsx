import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferActions } from '@/src/components/orders/OfferActions';
import { OfferFacts } from '@/src/components/orders/OfferFacts';
import { VerificationNotice } from '@/src/components/orders/VerificationNotice';
import { LoadStatus, ScreenFrame } from '@/src/components/shared';
import { useNurse } from '@/src/hooks/useNurse';
import { useOfferDecision } from '@/src/hooks/useOfferDecision';
import { useOffers } from '@/src/hooks/useOffers';
import { words } from '@/src/i18n/words';

export default function OfferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const nurse = useNurse().data;
  const decision = useOfferDecision(id);
  const { detail } = decision;
  const listed = useOffers().data?.find((offer) => offer.id === id);
  const offer = detail.data?.status === 'open' ? detail.data.brief : listed;
  const mayAccept = nurse?.verification === 'verified';
  return (
    <ScreenFrame
      back
      title={words.hall.order.title}
      footer={offer && <OfferActions offer={offer} decision={decision} mayAccept={mayAccept} />}
    >
      <VerificationNotice nurse={nurse} />
      <LoadStatus of={{ ...detail, data: offer }} />
      {offer && <OfferFacts offer={offer} />}
    </ScreenFrame>
  );
}
