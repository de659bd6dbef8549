import { formatYuan, type Brief, type Offer } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, orderBadge } from '@/src/components/shared';
import { AppText, colors, Column, gaps, Inline, sizes } from '@/src/design-system';
import { formatDay, formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

import { describePlace, PLACE_ICONS } from './describeOffer';
import { IconLine } from './IconLine';

const { order: wording } = words.hall;

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible gap="none">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </Column>
  );
}

/** The hall's card is enough to begin with. The service's details follow with the brief. */
export function OfferFacts({ offer }: { offer: Offer & Partial<Brief> }): ReactElement {
  const { kind, requestedAt, durationMin, description, checklist = [] } = offer;
  return (
    <>
      <Card edge tone="offer" icon="medkit" label={wording.service} aside={<Badge {...orderBadge(offer.state)} />}>
        <AppText variant="heading" role="heading">
          {offer.itemName}
        </AppText>
        {description ? <AppText color="secondary">{description}</AppText> : null}
      </Card>
      <Card icon="clock-o" tone="service" label={wording.when}>
        <Inline wrap justify="space-between">
          <Fact label={wording.day} value={formatDay(requestedAt)} />
          <Fact label={wording.time} value={formatTimeSpan(requestedAt, durationMin)} />
          <Fact label={wording.duration} value={words.common.minutes(durationMin)} />
        </Inline>
        <Inline wrap justify="space-between" style={styles.fee}>
          <AppText color="secondary">{wording.fee}</AppText>
          <AppText variant="display" color="money">
            {formatYuan(offer.feeCents)}
          </AppText>
        </Inline>
      </Card>
      <Card icon={PLACE_ICONS[kind]} label={wording.where}>
        <AppText variant="strong">{describePlace(offer)}</AppText>
        <IconLine icon="lock" text={kind === 'visit' ? wording.hidden : wording.hiddenRemote} />
      </Card>
      {checklist.length > 0 && (
        <Card icon="list-ul" label={wording.checklist}>
          {checklist.map(({ key, label }) => (
            <IconLine key={key} icon="circle-thin" text={label} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fee: { marginTop: gaps.xs, paddingTop: gaps.md, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
});
