import fc from 'fast-check';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { CATALOGUE, HOME, startTestServer } from '../../testing';

afterEach(() => vi.unstubAllEnvs());

// A fortnight around a change of New York's clocks.
const DATES = Array.from({ length: 14 }, (_, day) => `2099-03-${String(day + 1).padStart(2, '0')}`);
const ITEM_IDS = CATALOGUE.items.map(({ id }) => id);
const usually = (common, ...rare) => fc.constantFrom(...Array(8).fill(common), ...rare);
const offset = fc.integer({ min: -20_000, max: 20_000 }).map((steps) => steps / 100_000);
const place = fc.tuple(offset, offset).map(([north, east]) => ({ lat: HOME.lat + north, lng: HOME.lng + east }));
const slot = fc
  .tuple(fc.nat(6), fc.nat(47), fc.integer({ min: 1, max: 30 }))
  .map(([weekday, start, length]) => ({ weekday, startMin: start * 30, endMin: Math.min(48, start + length) * 30 }));

const anyNurse = fc.record({
  verification: usually('verified', 'pending', 'rejected'),
  acceptingNow: usually(true, false),
  itemIds: fc.subarray(ITEM_IDS),
  home: fc.option(place, { freq: 12 }),
  radiusKm: fc.integer({ min: 1, max: 50 }),
  slots: fc.array(slot, { maxLength: 25, size: 'max' }),
  exceptions: fc.array(fc.record({ date: fc.constantFrom(...DATES), closed: fc.boolean() }), { maxLength: 4 }),
});
const anyOrder = fc.record({
  itemId: fc.constantFrom(...ITEM_IDS, 'wound-dressing', 'catheter-care'),
  position: place,
  requestedAt: fc
    .tuple(fc.constantFrom(...DATES), fc.nat(47), fc.constantFrom(0, 0, -1, 1, 900_000))
    .map(([date, halfHour, shift]) => new Date(Date.parse(date) + halfHour * 1_800_000 + shift).toISOString()),
});

/** The spec's rule, stated naively and with none of the product's code. */
function shouldMatch(nurse, order) {
  if (nurse.verification !== 'verified' || !nurse.acceptingNow || !nurse.itemIds.includes(order.itemId)) return false;
  if (order.itemId.startsWith('consult')) return true;
  const [date, time] = new Date(order.requestedAt).toLocaleString('sv', { timeZone: 'Asia/Shanghai' }).split(' ');
  const minute = Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
  const weekday = new Date(date).getUTCDay();
  if (!nurse.slots.some((open) => open.weekday === weekday && open.startMin <= minute && minute < open.endMin))
    return false;
  if (!nurse.home || nurse.exceptions.some((exception) => exception.date === date && exception.closed)) return false;
  const [lat1, lng1, lat2, lng2] = [nurse.home, order.position]
    .flatMap(({ lat, lng }) => [lat, lng])
    .map((degrees) => (degrees * Math.PI) / 180);
  const half = Math.sin((lat2 - lat1) / 2) ** 2 + Math.cos(lat1) * Math.cos(lat2) * Math.sin((lng2 - lng1) / 2) ** 2;
  return 2 * 6371.0088 * Math.asin(Math.sqrt(half)) <= nurse.radiusKm;
}

test.each([
  ['UTC', 0, 11],
  ['America/New_York', 300, 12],
])('10,000 pairs agree with the naive rule, in the hall and in the push, in %s', async (zone, minutesWest, seed) => {
  vi.stubEnv('TZ', zone);
  expect(new Date('2027-01-06').getTimezoneOffset()).toBe(minutesWest);
  const server = await startTestServer();
  onTestFinished(server.close);
  const nurses = fc.sample(anyNurse, { seed, numRuns: 100, unbiased: true });
  const orders = fc.sample(anyOrder, { seed, numRuns: 100, unbiased: true });

  async function placeAll(some) {
    for (const order of some) order.id = (await server.placeOrder({ ...order, ...order.position })).id;
  }
  // Half the orders find the nurses, and the nurses find the other half.
  await placeAll(orders.slice(0, 50));
  for (const nurse of nurses) {
    const { verification, acceptingNow, itemIds, radiusKm, home, slots, exceptions } = nurse;
    const position = { homeLat: home?.lat ?? null, homeLng: home?.lng ?? null };
    nurse.client = await server.addNurse({
      verification,
      acceptingNow,
      itemIds,
      radiusKm,
      ...position,
      openMinutes: '{}',
    });
    await nurse.client.ok('PUT', '/me/availability', { slots, exceptions });
  }
  await placeAll(orders.slice(50));

  const pushed = await server.context.db.selectFrom('matches').selectAll().execute();
  for (const nurse of nurses) {
    const expected = orders
      .filter((order) => shouldMatch(nurse, order))
      .map(({ id }) => id)
      .sort();
    expect((await nurse.client.hallIds()).sort()).toEqual(expected);
    expect(
      pushed
        .filter(({ nurseId }) => nurseId === nurse.client.id)
        .map(({ orderId }) => orderId)
        .sort(),
    ).toEqual(expected);
  }
  const visitMatches = pushed.filter(({ distanceKm }) => distanceKm !== null).length;
  expect(visitMatches).toBeGreaterThan(200);
  expect(pushed.length).toBeLessThan(5000);
});
