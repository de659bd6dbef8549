import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EVERY_DAY, HALF_HOURS, OFFICE_HALF_HOURS, openHalfHours, withHalfHours, WORKING_DAYS } from '../weeklyHours';

test('office hours are one slot on each working day', () => {
  expect(withHalfHours([], WORKING_DAYS, OFFICE_HALF_HOURS)).toEqual(
    [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMin: 540, endMin: 1020 })),
  );
});

test('changing some days opens exactly what was chosen, and leaves the other days', () => {
  const halfHours = fc.subarray(HALF_HOURS);
  fc.assert(
    fc.property(halfHours, halfHours, fc.subarray(EVERY_DAY), (before, chosen, days) => {
      const slots = withHalfHours(withHalfHours([], EVERY_DAY, before), days, chosen);
      for (const day of EVERY_DAY) expect(openHalfHours(slots, day)).toEqual(days.includes(day) ? chosen : before);
    }),
    { seed: 1 },
  );
});
