import type { Brief, Offer } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Card } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { words } from '@/src/i18n/words';

import { IconLine, StateMark, TitleAndFee } from './cardParts';
import { describePlace, describeTime } from './describeOffer';

const { common } = words;
const { order: wording } = words.hall;

/** The hall's card is enough to begin with. The service's details follow with the brief. */
export function OfferFacts({ offer }: { offer: Offer & Partial<Brief> }): ReactElement {
  const { kind, description, checklist = [] } = offer;
  return (
    <>
      <Card edge tone="offer" icon="medkit" label={common.orderKind[kind]} aside={<StateMark state={offer.state} />}>
        <TitleAndFee title={offer.itemName} feeCents={offer.feeCents} />
        {description ? <AppText color="secondary">{description}</AppText> : null}
      </Card>
      <Card icon="clock-o" label={wording.when}>
        <AppText variant="strong">{`${describeTime(offer)} · ${common.minutes(offer.durationMin)}`}</AppText>
      </Card>
      {kind === 'visit' && (
        <Card icon="map-marker" label={wording.where}>
          <AppText variant="strong">{describePlace(offer)}</AppText>
          <IconLine icon="lock" text={wording.hidden} />
        </Card>
      )}
      {checklist.length > 0 && (
        <Card icon="list-ul" tone="service" label={wording.checklist}>
          {checklist.map(({ key, label }) => (
            <IconLine key={key} icon="angle-right" text={label} />
          ))}
        </Card>
      )}
    </>
  );
}
