import { chinaClock, EARTH_RADIUS_KM, MINUTES_PER_DAY, type Availability, type Instant } from '@home-nursing/domain';

export const IS_OPEN = 'o.nurse_id is null and o.ended_at is null';

const CHORD_SQUARED = '((o.x - n.x) * (o.x - n.x) + (o.y - n.y) * (o.y - n.y) + (o.z - n.z) * (o.z - n.z))';

/**
 * The matching rule, as an SQL condition on a nurse `n` and an order `o`. The hall, the push and Accept all use it.
 * Comparing chords through the globe is the same as comparing haversine distances over it. Without a home, the
 * comparison is null, so no visit matches.
 */
const SUITS = `n.verification = 'verified' and n.accepting_now
  and (o.kind <> 'visit' or (
    ${CHORD_SQUARED} <= n.reach
    and o.requested_at > now()
    and n.open_minutes @> o.week_minute
    and o.china_date <> all (n.closed_dates)
  ))
  and o.item_id = any (n.item_ids)`;

export const MATCHES = `${IS_OPEN} and ${SUITS}`;

/**
 * A match that she hasn't passed. CASE keeps the look-up of passes last, and hides the rule from the planner, which
 * would otherwise guess that almost nothing matches and sort every open order, rather than stop after a page.
 */
export const IS_OFFERED = `${IS_OPEN} and case when ${SUITS}
  then (select true from passes p where p.nurse_id = n.id and p.order_id = o.id) is null else false end`;

export const DISTANCE_KM = `${2 * EARTH_RADIUS_KM} * asin(sqrt(${CHORD_SQUARED}) / 2)`;

/** An order's time, in the columns that the rule reads. */
export function orderTimeColumns(time: Instant): { requestedAt: Date; weekMinute: number; chinaDate: string } {
  const { weekday, minuteOfDay, date } = chinaClock(time);
  return { requestedAt: new Date(time), weekMinute: weekday * MINUTES_PER_DAY + minuteOfDay, chinaDate: date };
}

/** A nurse's hours, in the columns that the rule reads. */
export function nurseHoursColumns({ slots, exceptions }: Availability): { openMinutes: string; closedDates: string[] } {
  const ranges = slots.map(({ weekday, startMin, endMin }) => {
    const midnight = weekday * MINUTES_PER_DAY;
    return `[${midnight + startMin},${midnight + endMin})`;
  });
  return {
    openMinutes: `{${ranges.join(',')}}`,
    closedDates: exceptions.filter(({ closed }) => closed).map(({ date }) => date),
  };
}
