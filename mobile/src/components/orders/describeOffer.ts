import { formatYuan, type Clash, type Offer, type Order } from '@home-nursing/domain';

import type { IconName } from '@/src/design-system';
import { formatDay, formatDayAndTime, formatTimeSpan } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { PhoneNotice } from '@/src/services/push/notifier';

const { hall } = words;
const joined = (parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

export const PLACE_ICONS: Record<Offer['kind'], IconName> = {
  visit: 'map-marker',
  consult_text: 'comments',
  consult_phone: 'phone',
};

export function describeTime({ requestedAt, durationMin }: Pick<Offer, 'requestedAt' | 'durationMin'>): string {
  return `${formatDay(requestedAt)} ${formatTimeSpan(requestedAt, durationMin)}`;
}

/** Whole kilometres, since the distance is to a rounded address. */
export function describePlace({ kind, district, distanceKm, distanceFrom }: Offer): string {
  if (kind !== 'visit') return hall.remote[kind];
  const km = Math.max(1, Math.round(distanceKm ?? 0));
  return joined([district, distanceFrom && hall.distance[distanceFrom](km)]);
}

export function describeClash(clash: Clash): string {
  return hall.overlap(clash.itemName, describeTime(clash));
}

export function matchNotice(offers: Offer[]): PhoneNotice {
  const title = hall.notice.title(offers.length);
  const [first] = offers;
  if (!first || offers.length > 1) {
    return { kind: 'match', title, body: joined([...new Set(offers.map(({ itemName }) => itemName))]), path: '/' };
  }
  const { id, itemName, requestedAt, district, feeCents } = first;
  const body = joined([itemName, formatDayAndTime(requestedAt), district, formatYuan(feeCents)]);
  return { kind: 'match', title, body, path: `/order/${id}` };
}

export function cancellationNotice({ id, itemName, requestedAt }: Order): PhoneNotice {
  const body = joined([itemName, formatDayAndTime(requestedAt)]);
  return { kind: 'cancellation', title: hall.notice.cancelled, body, path: `/visit/${id}` };
}
