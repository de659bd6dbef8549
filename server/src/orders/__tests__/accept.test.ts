import { afterAll, describe, expect, test } from 'vitest';

import { chinaTimeIn, inHours, PATIENT, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, addNurse, placeOrder } = server;

const at = (time) => ({ requestedAt: chinaTimeIn(2, time) });
const stamp = (id) => ({ id, at: inHours(0) });
const outcomes = (replies) =>
  replies.map(({ status, body }) => (status === 200 ? 'won' : `${status} ${body.code}`)).sort();

async function nurseBookedAtTwo(state = 'accepted') {
  const [nurse, { id }] = [await addNurse(), await placeOrder(at('14:00'))];
  await nurse.drive(id, state);
  return { nurse, id };
}

test('three fast taps are one acceptance, and each gets the order', async () => {
  const [nurse, { id }] = [await addNurse(), await placeOrder()];
  const replies = await Promise.all([nurse.accept(id), nurse.accept(id), nurse.accept(id)]);
  for (const { body } of replies)
    expect(body).toMatchObject({ state: 'accepted', address: PATIENT.address, revision: 1 });
  await nurse.ok('PUT', '/me', { acceptingNow: false });
  expect((await nurse.accept(id)).status).toBe(200);
});

test("an order that is another's, cancelled or unknown is taken", async () => {
  const [{ id }, cancelled, nurse] = [await nurseBookedAtTwo(), await placeOrder(), await addNurse()];
  await operator.ok('POST', `/operator/orders/${cancelled.id}/cancel`, { reason: 'Placed twice' });
  const replies = await Promise.all([id, cancelled.id, 'unknown'].map((orderId) => nurse.accept(orderId)));
  expect(outcomes(replies)).toEqual(Array(3).fill('409 taken'));
});

describe('overlap', () => {
  test.each([
    ['15:10', true],
    ['15:29', true],
    ['15:30', false],
    ['12:30', false],
    ['12:31', true],
  ])('against 14:00–15:00, an hour at %s is blocked and marked: %s', async (time, blocked) => {
    const [{ nurse, id }, second] = [await nurseBookedAtTwo(), await placeOrder(at(time))];
    const clash = blocked ? expect.objectContaining({ id, itemName: 'Wound dressing' }) : null;
    expect((await nurse.list('/orders/matched')).find((offer) => offer.id === second.id).clash).toEqual(clash);
    expect((await nurse.accept(second.id)).body).toMatchObject(
      blocked ? { code: 'overlap', clash } : { state: 'accepted' },
    );
  });

  test.each([
    ['completed', 'completed', async () => {}],
    [
      'cancelled by her',
      'accepted',
      (nurse, id) => nurse.ok('POST', `/orders/${id}/cancel`, { ...stamp('c'), reason: 'Ill' }),
    ],
    [
      'cancelled by the operator',
      'accepted',
      (_nurse, id) => operator.ok('POST', `/operator/orders/${id}/cancel`, { reason: 'Admitted' }),
    ],
    [
      "one that she can't finish",
      'in_service',
      (nurse, id) =>
        nurse.ok('POST', `/orders/${id}/incidents`, { ...stamp('i'), kind: 'cannot_finish', note: 'Unsafe' }),
    ],
  ])('a visit holds nothing once it is %s', async (_how, state, end) => {
    const { nurse, id } = await nurseBookedAtTwo(state);
    await end(nurse, id);
    expect((await nurse.accept((await placeOrder(at('14:00'))).id)).status).toBe(200);
  });

  test('consultations neither hold time nor need it', async () => {
    const nurse = await addNurse();
    for (const itemId of ['consult-text', 'wound-dressing', 'consult-phone']) {
      expect((await nurse.accept((await placeOrder({ itemId, ...at('14:00') })).id)).status).toBe(200);
    }
  });

  test('a new time passes the same check, moves what is held, and is possible only before Depart', async () => {
    const [{ nurse, id }, evening] = [await nurseBookedAtTwo('contacted'), await placeOrder(at('18:00'))];
    await nurse.accept(evening.id);
    const moveTo = (time) => nurse.send('POST', `/orders/${id}/reschedule`, time);
    expect((await moveTo(at('17:00'))).body).toMatchObject({ code: 'overlap', clash: { id: evening.id } });
    expect(new Date((await nurse.ok('GET', `/orders/${id}`)).requestedAt)).toEqual(new Date(at('14:00').requestedAt));
    expect((await moveTo({ requestedAt: inHours(-24) })).body.message).toMatch(/requestedAt has gone by/);
    expect((await moveTo(at('14:30'))).status).toBe(200);
    expect((await nurse.accept((await placeOrder(at('15:30'))).id)).body.code).toBe('overlap');
    expect((await nurse.accept((await placeOrder(at('13:00'))).id)).status).toBe(200);
    await nurse.step(id, 'depart');
    expect((await moveTo(at('09:00'))).body.code).toBe('out_of_order');
  });
});

describe('races', () => {
  test('one nurse accepts two clashing orders at once, 500 times, and wins exactly one', async () => {
    const nurse = await addNurse({ itemIds: ['catheter-care'] });
    for (let round = 0; round < 500; round++) {
      const pair = [0, 1].map((hour) =>
        placeOrder({ itemId: 'catheter-care', requestedAt: inHours(100 + round * 3 + hour) }),
      );
      const replies = await Promise.all((await Promise.all(pair)).map(({ id }) => nurse.accept(id)));
      expect(outcomes(replies)).toEqual(['409 overlap', 'won']);
    }
  }, 300_000);

  test('200 nurses accept one order at once, 50 times, and exactly one wins', async () => {
    const nurses = await Promise.all(Array.from({ length: 200 }, () => addNurse({ itemIds: ['wound-dressing'] })));
    for (let round = 0; round < 50; round++) {
      const { id } = await placeOrder();
      const replies = await Promise.all(nurses.map((nurse) => nurse.accept(id)));
      expect(outcomes(replies)).toEqual([...Array(199).fill('409 taken'), 'won']);
      const winner = nurses[replies.findIndex(({ status }) => status === 200)];
      expect((await operator.ok('GET', `/operator/orders/${id}`)).order.nurseId).toBe(winner.id);
    }
  }, 300_000);
});
