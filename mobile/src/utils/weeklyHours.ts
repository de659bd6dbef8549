import { LIMITS, MINUTES_PER_DAY, type AvailabilitySlot } from '@home-nursing/domain';

/** 0 is Sunday, and a week in China begins on Monday. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 0];
export const WORKING_DAYS = [1, 2, 3, 4, 5];

/** The minute at which each of a day's half hours starts. */
export const HALF_HOURS = Array.from(
  { length: MINUTES_PER_DAY / LIMITS.slotMinutes },
  (_, index) => index * LIMITS.slotMinutes,
);

function halfHoursBetween(startHour: number, endHour: number): number[] {
  return HALF_HOURS.filter((minute) => minute >= startHour * 60 && minute < endHour * 60);
}

export const OFFICE_HALF_HOURS = halfHoursBetween(9, 17);
/** The night comes last, since few nurses open it. */
export const PARTS_OF_DAY = [
  { name: 'morning', halfHours: halfHoursBetween(6, 12) },
  { name: 'afternoon', halfHours: halfHoursBetween(12, 18) },
  { name: 'evening', halfHours: halfHoursBetween(18, 24) },
  { name: 'night', halfHours: halfHoursBetween(0, 6) },
] as const;

export function openHalfHours(slots: AvailabilitySlot[], weekday: number): number[] {
  return HALF_HOURS.filter((minute) =>
    slots.some((slot) => slot.weekday === weekday && slot.startMin <= minute && minute < slot.endMin),
  );
}

/** Neighbouring half hours become one slot. */
export function joinHalfHours(weekday: number, open: number[]): AvailabilitySlot[] {
  const joined: AvailabilitySlot[] = [];
  for (const startMin of HALF_HOURS.filter((minute) => open.includes(minute))) {
    const last = joined.at(-1);
    const endMin = startMin + LIMITS.slotMinutes;
    if (last?.endMin === startMin) last.endMin = endMin;
    else joined.push({ weekday, startMin, endMin });
  }
  return joined;
}

/** Gives these days exactly these half hours, and leaves the other days as they are. */
export function withHalfHours(slots: AvailabilitySlot[], weekdays: number[], open: number[]): AvailabilitySlot[] {
  return EVERY_DAY.flatMap((day) => joinHalfHours(day, weekdays.includes(day) ? open : openHalfHours(slots, day)));
}
