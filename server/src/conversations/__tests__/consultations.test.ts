import { afterAll, beforeAll, expect, test } from 'vitest';

import { PATIENT, startTestServer, type TestServer } from '../../testing';
import { acceptedOrder } from './scene';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const TEXT = { itemId: 'consult-text' };
const cancellation = () => ({ id: 'cancel', at: new Date().toISOString(), reason: 'Outside my field' });

test('a consultation waits, becomes active, and closes with its earning', async () => {
  const { id, nurse, phone, say, record } = await acceptedOrder(server, TEXT);
  const counts = () =>
    Promise.all(
      ['waiting', 'active', 'closed'].map(async (state) => (await nurse.list(`/consultations?state=${state}`)).length),
    );
  expect(await phone.next('consultation:waiting')).toMatchObject({
    id,
    type: 'text',
    patientName: PATIENT.patientName,
  });
  expect(await counts()).toEqual([1, 0, 0]);

  const started = await nurse.ok('POST', `/consultations/${id}/start`);
  expect(await nurse.ok('POST', `/consultations/${id}/start`)).toEqual(started);
  expect(await counts()).toEqual([0, 1, 0]);
  expect((await nurse.send('POST', `/orders/${id}/cancel`, cancellation())).body.code).toBe('out_of_order');

  await say(phone, { text: 'Keep it dry' });
  expect((await nurse.send('POST', `/consultations/${id}/close`, { summary: ' ' })).body.keys).toEqual(['summary']);
  const closed = await nurse.ok('POST', `/consultations/${id}/close`, { summary: 'Advised' });
  expect(await phone.next('consultation:close')).toEqual(closed);
  expect(await counts()).toEqual([0, 0, 1]);
  expect(await record()).toMatchObject({
    order: { state: 'completed' },
    consultation: { state: 'closed', startedAt: started.startedAt, summary: 'Advised' },
    messages: [{ consultationId: id }],
    earning: { amountCents: 3000, state: 'pending' },
    flags: [],
  });
});

test('closing five times at once earns once, and another summary overwrites nothing', async () => {
  const { id, nurse } = await acceptedOrder(server, TEXT);
  const close = (summary: string) => nurse.send('POST', `/consultations/${id}/close`, { summary });
  const replies = await Promise.all(Array.from({ length: 5 }, () => close('Advised')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect((await close('Changed')).body.code).toBe('out_of_order');
  expect(await nurse.ok('GET', `/consultations/${id}`)).toMatchObject({ summary: 'Advised' });
  expect(await nurse.ok('GET', '/earnings')).toMatchObject({ totalCents: 3000 });
});

test('one closed with no word from her and no connected call is flagged', async () => {
  const { id, nurse, page, say, record } = await acceptedOrder(server, TEXT);
  await say(page, { text: 'Hello?' });
  expect(await nurse.ok('GET', `/consultations/${id}`)).toMatchObject({ state: 'waiting' });
  await nurse.ok('POST', '/calls', { orderId: id });
  expect(await nurse.ok('GET', `/consultations/${id}`)).toMatchObject({ state: 'active' });
  await nurse.ok('POST', `/consultations/${id}/close`, { summary: 'Nothing' });
  expect((await record()).flags).toEqual(['closed_without_contact']);
});

test("a cancelled one leaves the lists, can't be started or closed, and earns nothing", async () => {
  const { id, nurse, record } = await acceptedOrder(server, TEXT);
  await nurse.ok('POST', `/orders/${id}/cancel`, cancellation());
  expect(await nurse.list('/consultations')).toEqual([]);
  expect((await nurse.send('POST', `/consultations/${id}/start`)).status).toBe(409);
  expect((await nurse.send('POST', `/consultations/${id}/close`, { summary: 'Late' })).status).toBe(409);
  expect((await record()).earning).toBeNull();
});

test("a visit, or another nurse's consultation, is not found", async () => {
  const [visit, consultation] = [await acceptedOrder(server), await acceptedOrder(server, TEXT)];
  for (const { id } of [visit, consultation]) {
    expect((await visit.nurse.send('GET', `/consultations/${id}`)).status).toBe(404);
    expect((await visit.nurse.send('POST', `/consultations/${id}/start`)).status).toBe(404);
    expect((await visit.nurse.send('POST', `/consultations/${id}/close`, { summary: 'Mine' })).status).toBe(404);
  }
});

test('long lists come in pages: waiting ones soonest first, closed ones latest first', async () => {
  const nurse = await server.addNurse();
  const ids: string[] = [];
  while (ids.length < 22) {
    ids.push((await server.placeOrder(TEXT)).id);
    await nurse.accept(ids.at(-1)!);
  }
  expect((await nurse.list('/consultations?state=waiting')).map(({ id }) => id)).toEqual(ids);
  for (const id of ids) await nurse.ok('POST', `/consultations/${id}/close`, { summary: 'Done' });
  const closedAt = (await nurse.list('/consultations?state=closed')).map((closed) => closed.closedAt);
  expect(closedAt).toHaveLength(22);
  expect(closedAt).toEqual(closedAt.toSorted().reverse());
});
