import { CHINA_OFFSET_MIN, chinaInstant, type Instant } from '@home-nursing/domain';
import moment, { type Moment } from 'moment';
import 'moment/locale/zh-cn';

import { language } from './language';
import { common } from './wording/common';

// Every time on screen is China's, whatever the phone's zone.
const inChina = (instant: Instant): Moment =>
  moment(new Date(instant))
    .utcOffset(CHINA_OFFSET_MIN)
    .locale(language === 'zh' ? 'zh-cn' : 'en');

export function formatTime(instant: Instant): string {
  return inChina(instant).format('HH:mm');
}

/** `14:00–15:00` */
export function formatTimeSpan(start: Instant, durationMin: number): string {
  return `${formatTime(start)}–${inChina(start).add(durationMin, 'minutes').format('HH:mm')}`;
}

/** `Sat 9 Jan`, with the year when it isn't this one. */
export function formatDate(instant: Instant): string {
  const date = inChina(instant);
  return date.format(date.year() === inChina(Date.now()).year() ? common.formats.day : common.formats.dayWithYear);
}

/** `Today`, `Tomorrow`, `Yesterday` or the date. */
export function formatDay(instant: Instant): string {
  const daysAhead = inChina(instant).startOf('day').diff(inChina(Date.now()).startOf('day'), 'days');
  return [common.yesterday, common.today, common.tomorrow][daysAhead + 1] ?? formatDate(instant);
}

export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)} ${formatTime(instant)}`;
}

/** Takes `2027-01`. */
export function formatMonth(month: string, style: 'month' | 'shortMonth' = 'month'): string {
  return inChina(chinaInstant(`${month}-01`)).format(common.formats[style]);
}

/** 0 is Sunday. */
export function formatWeekday(weekday: number): string {
  return inChina(0).day(weekday).format('ddd');
}

/** `540` is `09:00`, and the day's end is `24:00`. */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
