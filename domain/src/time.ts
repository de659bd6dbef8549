export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** China has one zone and no daylight saving, so a fixed offset is exact. */
export const CHINA_OFFSET_MIN = 8 * 60;

export type Instant = Date | string | number;

export interface ChinaClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `YYYY-MM` */
  month: string;
  /** 0 is Sunday. */
  weekday: number;
  minuteOfDay: number;
}

export function epochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** What a calendar and clock in China show at this instant, whatever this process's zone. */
export function chinaClock(instant: Instant): ChinaClock {
  const shifted = new Date(epochMs(instant) + CHINA_OFFSET_MIN * MINUTE_MS);
  const date = shifted.toISOString().slice(0, 10);
  return {
    date,
    month: date.slice(0, 7),
    weekday: shifted.getUTCDay(),
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export function chinaInstant(date: string, minuteOfDay = 0): Date {
  return new Date(Date.parse(`${date}T00:00:00Z`) + (minuteOfDay - CHINA_OFFSET_MIN) * MINUTE_MS);
}

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

/** The instants `[from, until)` of a month in China. */
export function monthBounds(month: string): { from: Date; until: Date } {
  return { from: chinaInstant(`${month}-01`), until: chinaInstant(`${addMonths(month, 1)}-01`) };
}

/** The `count` months that end with the one holding `now`, oldest first. */
export function latestMonths(now: Instant, count: number): string[] {
  const { month } = chinaClock(now);
  return Array.from({ length: count }, (_, index) => addMonths(month, index + 1 - count));
}

const CLOCK_DRIFT_MS = 5 * MINUTE_MS;

/** A phone's time can't be right if it lies before the acceptance or after the server's receipt. */
export function isImplausibleTime(phoneTime: Instant, acceptedAt: Instant, receivedAt: Instant): boolean {
  const at = epochMs(phoneTime);
  return at < epochMs(acceptedAt) - CLOCK_DRIFT_MS || at > epochMs(receivedAt) + CLOCK_DRIFT_MS;
}
