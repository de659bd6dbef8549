import {
  bookingsClash,
  coarsen,
  haversineKm,
  type Brief,
  type Clash,
  type Offer,
  type OrderKind,
  type Page,
  type Position,
} from '@home-nursing/domain';

import type { Context } from '../context';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging';
import { IS_OFFERED, IS_OPEN } from './rule';

// Rows come packed as JSON arrays, which the driver reads several times faster than as many columns.
// Nothing that names the patient is selected, so nothing can leak from here.
const PACKED_ORDER = `json_build_array(o.id, o.item_id, o.item_name, o.kind, date_part('epoch', o.requested_at),
  o.duration_min, o.district, o.fee_cents, o.lat, o.lng, o.terms_id)`;
export type PackedOrder = [
  id: string,
  itemId: string,
  itemName: string,
  kind: OrderKind,
  epochSeconds: number,
  durationMin: number,
  district: string,
  feeCents: number,
  lat: number | null,
  lng: number | null,
  termsId: string,
];

const VIEWER_COLUMNS = `n.id, n.home_lat, n.home_lng, (
  select json_agg(json_build_array(b.id, b.item_name, date_part('epoch', b.requested_at), b.duration_min)
    order by b.requested_at)
  from orders b where b.nurse_id = n.id and b.ended_at is null and b.held is not null) as bookings`;

/** What an offer shows of the nurse who looks at it. */
export interface Viewer {
  id: string;
  homeLat: number | null;
  homeLng: number | null;
  bookings: [id: string, itemName: string, epochSeconds: number, durationMin: number][] | null;
}

const selectHall = statement<[string, string, string], Viewer & { offered: PackedOrder[] | null }>(`
  select ${VIEWER_COLUMNS}, (
    select json_agg(${PACKED_ORDER} order by o.requested_at, o.id) from (
      select o.* from orders o
      where (o.requested_at, o.id) > ($2, $3) and ${IS_OFFERED}
      order by o.requested_at, o.id limit ${PAGE_SIZE + 1}
    ) o
  ) as offered
  from nurses n where n.id = $1`);

export const selectViewers = statement<[string[]], Viewer>(
  `select ${VIEWER_COLUMNS} from nurses n where n.id = any ($1)`,
);

const selectPacked = statement<[string[]], { packed: PackedOrder }>(
  `select ${PACKED_ORDER} as packed from orders o where o.id = any ($1) and ${IS_OPEN} order by o.requested_at`,
);

export async function selectOpenOrders(db: Db, ids: string[]): Promise<PackedOrder[]> {
  return (await selectPacked(db, ids)).map(({ packed }) => packed);
}

const isoTime = (epochSeconds: number): string => new Date(Math.round(epochSeconds * 1000)).toISOString();

/** The visit of hers that is in the way of `wanted`, other than `wanted` itself. */
export function findClash({ bookings }: Viewer, wanted: Omit<Clash, 'itemName'>): Clash | null {
  if (!bookings) return null;
  const slot = { requestedAt: Date.parse(wanted.requestedAt), durationMin: wanted.durationMin };
  const found = bookings.find(
    ([id, , seconds, durationMin]) =>
      id !== wanted.id && bookingsClash({ requestedAt: Math.round(seconds * 1000), durationMin }, slot),
  );
  return found ? { id: found[0], itemName: found[1], requestedAt: isoTime(found[2]), durationMin: found[3] } : null;
}

function toOffer(packed: PackedOrder, viewer: Viewer, phone?: Position): Offer {
  const [id, itemId, itemName, kind, epochSeconds, durationMin, district, feeCents, lat, lng] = packed;
  const requestedAt = isoTime(epochSeconds);
  const { homeLat, homeLng } = viewer;
  const from = phone ?? (homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng });
  const distanceKm = from && lat !== null && lng !== null ? haversineKm(from, coarsen({ lat, lng })) : null;
  return {
    id,
    itemId,
    itemName,
    kind,
    state: 'open',
    requestedAt,
    durationMin,
    district,
    feeCents,
    distanceKm: distanceKm === null ? null : Math.round(distanceKm * 10) / 10,
    distanceFrom: distanceKm === null ? null : phone ? 'phone' : 'home',
    clash: kind === 'visit' ? findClash(viewer, { id, requestedAt, durationMin }) : null,
  };
}

export async function toBrief(context: Context, packed: PackedOrder, viewer: Viewer, phone?: Position): Promise<Brief> {
  return { ...toOffer(packed, viewer, phone), ...(await context.terms.get(context.db, packed[10])) };
}

export async function readHall(db: Db, nurseId: string, phone?: Position, cursor?: string): Promise<Page<Offer>> {
  const after = readCursor(cursor);
  const [viewer] = await selectHall(db, nurseId, after?.time ?? new Date(0).toISOString(), after?.id ?? '');
  const offers = viewer?.offered?.map((packed) => toOffer(packed, viewer, phone)) ?? [];
  return toPage(offers, (offer) => offer.requestedAt);
}

/** Undefined unless the order is open. */
export async function readBrief(
  context: Context,
  nurseId: string,
  orderId: string,
  phone?: Position,
): Promise<Brief | undefined> {
  const [[packed], [viewer]] = await Promise.all([
    selectOpenOrders(context.db, [orderId]),
    selectViewers(context.db, [nurseId]),
  ]);
  return packed && viewer && toBrief(context, packed, viewer, phone);
}
