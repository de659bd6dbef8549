import type { AvailabilitySlot } from '@home-nursing/domain';

import { formatMinuteOfDay } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import { joinHalfHours } from '@/src/utils/weeklyHours';

function describeSpan({ startMin, endMin }: AvailabilitySlot): string {
  return `${formatMinuteOfDay(startMin)}–${formatMinuteOfDay(endMin)}`;
}

/** `08:00–12:00, 14:00–18:00`, from the minutes at which half hours start. */
export function describeHours(halfHours: number[]): string {
  return joinHalfHours(0, halfHours).map(describeSpan).join(', ') || words.account.availability.closed;
}
