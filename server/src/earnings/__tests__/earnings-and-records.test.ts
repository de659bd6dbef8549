import { afterAll, expect, test } from 'vitest';

import { inHours, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, addNurse, placeOrder, context } = server;

async function earn(nurse, feeCents) {
  const { id } = await placeOrder({ feeCents });
  await nurse.drive(id, 'completed');
  return (await nurse.ok('GET', `/records/${id}`)).earning;
}
const move = (earning, verb) => operator.send('POST', `/operator/earnings/${earning.id}/${verb}`);

test('100 settled, 50 pending and 30 reversed total 150, and reversal is final', async () => {
  const nurse = await addNurse();
  const [settled, , reversed] = [await earn(nurse, 10_000), await earn(nurse, 5000), await earn(nurse, 3000)];
  for (const [earning, verb] of [
    [settled, 'settle'],
    [settled, 'settle'],
    [reversed, 'settle'],
    [reversed, 'reverse'],
    [reversed, 'reverse'],
  ]) {
    expect((await move(earning, verb)).status).toBe(200);
  }
  expect((await move(reversed, 'settle')).status).toBe(409);
  expect((await move({ id: 'unknown' }, 'settle')).status).toBe(404);

  const { totalCents, monthCents, months, items } = await nurse.ok('GET', '/earnings');
  expect([totalCents, monthCents]).toEqual([15_000, 15_000]);
  expect(months.map(({ amountCents }) => amountCents)).toEqual([0, 0, 0, 0, 0, 15_000]);
  expect(items.map(({ state }) => state)).toEqual(['reversed', 'pending', 'settled']);
  expect(await operator.list(`/operator/earnings?state=pending&nurseId=${nurse.id}`)).toMatchObject([
    { amountCents: 5000 },
  ]);
});

test('16:30 UTC on 31 January belongs to February, in earnings and in records', async () => {
  const nurse = await addNurse();
  const { id, orderId } = await earn(nurse, 700);
  const time = '2021-01-31T16:30:00Z';
  await context.db.updateTable('earnings').set({ createdAt: time }).where('id', '=', id).execute();
  await context.db.updateTable('orders').set({ endedAt: time }).where('id', '=', orderId).execute();

  const sums = await context.db.selectFrom('earningMonths').selectAll().where('nurseId', '=', nurse.id).execute();
  expect(sums.filter(({ amountCents }) => amountCents)).toMatchObject([{ month: '2021-02', amountCents: 700 }]);
  expect(await nurse.ok('GET', '/earnings')).toMatchObject({ totalCents: 700, monthCents: 0 });
  expect(await nurse.list('/records?month=2021-01')).toEqual([]);
  expect(await nurse.list('/records?month=2021-02')).toMatchObject([{ id: orderId }]);
});

test('records hold what has ended, newest first, across pages and by type', async () => {
  const nurse = await addNurse();
  const ended = [(await earn(nurse, 100)).orderId];
  for (let index = 0; index < 22; index++) {
    const { id } = await placeOrder({ itemId: 'consult-text' });
    await nurse.accept(id);
    await nurse.ok('POST', `/orders/${id}/cancel`, { id, at: inHours(0), reason: 'Outside my field' });
    ended.unshift(id);
  }
  await nurse.drive((await placeOrder()).id, 'arrived');
  expect((await nurse.list('/records')).map(({ id }) => id)).toEqual(ended);
  expect(await nurse.list('/records?type=visit')).toMatchObject([{ id: ended.at(-1), state: 'completed' }]);
  expect(await (await addNurse()).list('/records')).toEqual([]);
});
