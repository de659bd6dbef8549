import { coarsen, haversineKm } from '@home-nursing/domain';
import { afterAll, describe, expect, test } from 'vitest';

import { ALL_WEEK, chinaTimeIn, DOOR, HOME, inHours, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, addNurse, placeOrder } = server;

const SATURDAY = '2099-01-10';
const onSaturday = (time) => ({ requestedAt: `${SATURDAY}T${time}:00+08:00` });
const about = (id) => (data) => data.id === id;

describe('hours', () => {
  test('09:00–12:00 takes 09:00 and 11:30, and neither 08:59 nor 12:00', async () => {
    const nurse = await addNurse();
    await nurse.ok('PUT', '/me/availability', { slots: [{ weekday: 6, startMin: 540, endMin: 720 }] });
    const orders = await Promise.all(['08:59', '09:00', '11:30', '12:00'].map((time) => placeOrder(onSaturday(time))));
    const hall = await nurse.hallIds();
    expect(orders.map(({ id }) => hall.includes(id))).toEqual([false, true, true, false]);
  });

  test('Saturday is read in China time, and a closed date takes no visit', async () => {
    const nurse = await addNurse();
    const { id } = await placeOrder({ requestedAt: '2099-01-09T23:30:00Z' });
    async function isListedWith(slots, exceptions = []) {
      await nurse.ok('PUT', '/me/availability', { slots, exceptions });
      return (await nurse.hallIds()).includes(id);
    }
    expect(await isListedWith(ALL_WEEK.slice(0, 6))).toBe(false);
    expect(await isListedWith(ALL_WEEK.slice(6))).toBe(true);
    expect(await isListedWith(ALL_WEEK, [{ date: SATURDAY, closed: true }])).toBe(false);
    expect(await isListedWith(ALL_WEEK, [{ date: SATURDAY, closed: false }])).toBe(true);
  });

  test('a consultation ignores hours, distance and a time gone by, and a visit does not', async () => {
    const [anywhere, ready] = [await addNurse({ homeLat: null, homeLng: null, openMinutes: '{}' }), await addNurse()];
    const consultation = await placeOrder({ itemId: 'consult-text', requestedAt: inHours(-1) });
    const late = await placeOrder({ requestedAt: inHours(-0.01) });
    expect(await anywhere.hallIds()).toEqual([consultation.id]);
    expect(await ready.hallIds()).not.toContain(late.id);
    expect((await ready.accept(late.id)).body.code).toBe('not_eligible');
  });
});

describe('the live hall', () => {
  const asOperator = (path, body) => (nurse) => operator.ok('PUT', `/operator/nurses/${nurse.id}/${path}`, body);
  const asNurse = (path, body) => (nurse) => nurse.ok('PUT', path, body);
  const BEIJING = { lat: 39.9, lng: 116.4 };

  test.each([
    ['offerings', asNurse('/me/offerings', { itemIds: [] }), asNurse('/me/offerings', { itemIds: ['wound-dressing'] })],
    ['hours', asNurse('/me/availability', { slots: [] }), asNurse('/me/availability', { slots: ALL_WEEK })],
    ['radius', asNurse('/me', { radiusKm: 1 }), asNurse('/me', { radiusKm: 2 })],
    [
      'home',
      asNurse('/me', { homeLat: null, homeLng: null }),
      asNurse('/me', { homeLat: HOME.lat, homeLng: HOME.lng }),
    ],
    ['accepting now', asNurse('/me', { acceptingNow: false }), asNurse('/me', { acceptingNow: true })],
    [
      'verification',
      asOperator('verification', { verification: 'rejected' }),
      asOperator('verification', { verification: 'verified' }),
    ],
    [
      'home, by the operator',
      asOperator('home', { ...BEIJING, coordSystem: 'gcj02' }),
      asOperator('home', { ...HOME, coordSystem: 'gcj02' }),
    ],
  ])('follows her %s, pushes once, and leaves accepted work', async (_setting, turnOff, turnOn) => {
    const nurse = await addNurse();
    const kept = await placeOrder();
    await nurse.drive(kept.id, 'accepted');
    await turnOff(nurse);
    const { next, heard } = await nurse.listen();
    const { id } = await placeOrder();
    expect(await nurse.hallIds()).not.toContain(id);
    expect((await nurse.accept(id)).body.code).toBe('not_eligible');

    await turnOn(nurse);
    expect(await next('order:matched', about(id))).toEqual(await nurse.ok('GET', `/orders/${id}`));
    await turnOff(nurse);
    await next('order:unavailable', about(id));
    expect(await nurse.list('/orders/active')).toMatchObject([{ id: kept.id }]);

    await turnOn(nurse);
    expect(await nurse.hallIds()).toContain(id);
    await server.context.background.idle();
    await next('order:matched', about((await placeOrder()).id));
    expect(heard.filter(({ event, data }) => event === 'order:matched' && data.id === id)).toHaveLength(1);
  });

  test('an order that is taken or cancelled leaves the halls of those who matched, and only they hear', async () => {
    const [winner, other, unmatched] = [await addNurse(), await addNurse(), await addNurse({ itemIds: [] })];
    const [otherHears, unmatchedHears] = [await other.listen(), await unmatched.listen()];
    const [taken, cancelled] = [await placeOrder(), await placeOrder()];
    await winner.accept(taken.id);
    await operator.ok('POST', `/operator/orders/${cancelled.id}/cancel`, { reason: 'Placed twice' });
    for (const { id } of [taken, cancelled]) {
      await otherHears.next('order:unavailable', about(id));
      expect(await other.hallIds()).not.toContain(id);
      expect((await other.send('GET', `/orders/${id}`)).status).toBe(404);
    }
    expect(unmatchedHears.heard).toEqual([]);
  });

  test('a pass hides an order from her alone, until she undoes it', async () => {
    const [nurse, other, { id }] = [await addNurse(), await addNurse(), await placeOrder()];
    await nurse.ok('POST', `/orders/${id}/pass`);
    await nurse.ok('POST', `/orders/${id}/pass`);
    expect(await nurse.hallIds()).not.toContain(id);
    expect(await other.hallIds()).toContain(id);
    await nurse.ok('DELETE', `/orders/${id}/pass`);
    expect(await nurse.hallIds()).toContain(id);
  });
});

test('pages run soonest first, with nothing doubled or skipped when orders share a time or leave', async () => {
  const nurse = await addNurse({ itemIds: ['catheter-care'] });
  const times = Array.from({ length: 45 }, (_, index) => chinaTimeIn(3 - (index % 3), '10:00'));
  await Promise.all(times.map((requestedAt) => placeOrder({ itemId: 'catheter-care', requestedAt })));
  const first = await nurse.ok('GET', '/orders/matched');
  await nurse.ok('POST', `/orders/${first.items.at(-1).id}/pass`);
  const all = [...first.items, ...(await nurse.list('/orders/matched', first.nextCursor))];
  expect(first.items).toHaveLength(20);
  expect(new Set(all.map(({ id }) => id)).size).toBe(45);
  expect(all.map(({ requestedAt }) => Date.parse(requestedAt))).toEqual(times.map(Date.parse).sort());
});

test('the distance is to the rounded address, from the phone or else from home', async () => {
  const [nurse, { id }] = [await addNurse(), await placeOrder()];
  const fromHome = await nurse.ok('GET', `/orders/${id}`);
  expect(fromHome.distanceFrom).toBe('home');
  expect(fromHome.distanceKm).toBeCloseTo(haversineKm(HOME, coarsen(DOOR)), 1);
  for (const position of ['lat=31.2249&lng=121.4649', 'lat=31.2151&lng=121.4551']) {
    expect(await nurse.ok('GET', `/orders/${id}?${position}`)).toMatchObject({ distanceKm: 0, distanceFrom: 'phone' });
  }
});

test("a nurse who isn't verified has an empty hall, sees a linked brief, and can't accept", async () => {
  const [nurse, { id }] = [await addNurse({ verification: 'pending' }), await placeOrder()];
  expect(await nurse.hallIds()).toEqual([]);
  expect(await nurse.ok('GET', `/orders/${id}`)).toMatchObject({ state: 'open', district: 'Huangpu' });
  expect(await nurse.accept(id)).toMatchObject({ status: 409, body: { code: 'not_eligible' } });
});
