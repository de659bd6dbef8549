import { epochMs, MINUTE_MS, type Instant } from './time';

export const TRAVEL_MINUTES = 30;

export interface Booking {
  requestedAt: Instant;
  durationMin: number;
}

/** A visit holds `[from, until)` of a nurse's time: the service and the travel after it. */
export function heldTime({ requestedAt, durationMin }: Booking): { from: Date; until: Date } {
  const from = epochMs(requestedAt);
  return { from: new Date(from), until: new Date(from + (durationMin + TRAVEL_MINUTES) * MINUTE_MS) };
}

export function bookingsClash(one: Booking, other: Booking): boolean {
  const [first, second] = [heldTime(one), heldTime(other)];
  return first.from < second.until && second.from < first.until;
}
