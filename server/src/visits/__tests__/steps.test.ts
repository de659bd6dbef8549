import { afterAll, describe, expect, test } from 'vitest';

import { ANSWERS, DOOR, inHours, makeJpeg, startTestServer, stepInput } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, addNurse, placeOrder } = server;
const NOWHERE = { lat: null, lng: null };

async function visitIn(state, order = {}, nurseColumns = {}) {
  const [nurse, { id }] = [await addNurse(nurseColumns), await placeOrder(order)];
  await nurse.drive(id, state);
  return {
    nurse,
    id,
    step: async (...input) => (await nurse.step(id, ...input)).body,
    post: (what, body) => nurse.send('POST', `/orders/${id}/${what}`, body),
    record: () => nurse.ok('GET', `/records/${id}`),
  };
}
const stamped = (id, fields) => ({ id, at: inHours(0), ...fields });

test('a whole visit leaves its steps in order and one pending earning of the fee', async () => {
  const { order, steps, earning, flags, attachments } = await (
    await visitIn('completed', { feeCents: 12_345 })
  ).record();
  expect(steps.map(({ step }) => step)).toEqual(['contact', 'depart', 'arrive', 'start', 'checklist', 'complete']);
  expect(order).toMatchObject({ state: 'completed', endedAt: expect.any(String) });
  expect(earning).toMatchObject({ amountCents: 12_345, state: 'pending' });
  expect([flags, attachments.map(({ kind }) => kind)]).toEqual([[], ['signature']]);
});

test('Depart is stored though she is nine hours early and has another visit under way', async () => {
  const { nurse } = await visitIn('en_route');
  const { id } = await placeOrder({ requestedAt: inHours(9) });
  await nurse.drive(id, 'en_route');
  expect(await nurse.ok('GET', `/orders/${id}`)).toMatchObject({ state: 'en_route' });
});

test('reschedule needs a note and leaves the order accepted', async () => {
  const { step, record } = await visitIn('accepted');
  expect((await step('contact', { outcome: 'reschedule' })).code).toBe('invalid');
  await step('contact', { outcome: 'reschedule', note: 'After lunch' });
  expect((await step('depart')).code).toBe('out_of_order');
  await step('contact');
  expect(await record()).toMatchObject({ order: { state: 'contacted' }, steps: [{}, {}] });
});

describe('Arrive', () => {
  const inBeijing = () => visitIn('en_route', { lat: 39.9028057, lng: 116.4011517 }, { homeLat: 39.9, homeLng: 116.4 });

  test('is refused at 301 m with the distance, and passes at 299 m', async () => {
    const { step } = await inBeijing();
    expect(await step('arrive', {}, { lat: 39.9055127, lng: 116.4011517 })).toMatchObject({
      code: 'too_far',
      distanceM: 301,
    });
    expect(await step('arrive', {}, { lat: 39.9054947, lng: 116.4011517 })).toMatchObject({
      flags: [],
      distanceM: 299,
    });
  });

  test('without a position needs a note, and is flagged for the operator', async () => {
    const { step, id } = await visitIn('en_route');
    expect((await step('arrive', { overrideNote: ' ' }, NOWHERE)).code).toBe('no_location');
    await step('arrive', { overrideNote: 'Indoors, weak signal' }, NOWHERE);
    const flagged = await operator.list('/operator/orders?flagged=true&state=arrived');
    expect(flagged).toMatchObject([{ id, flags: ['arrive_override', 'no_location'] }]);
  });
});

test('every checklist is kept, the last counts, and changed answers clear the signature', async () => {
  const { step, record, nurse, id } = await visitIn('in_service');
  expect(await step('checklist', { answers: { temperature: 365 } })).toMatchObject({
    code: 'invalid',
    keys: ['temperature'],
  });
  await step('checklist');
  expect(await step('checklist', { answers: { temperature: '３９，５' } })).toMatchObject({
    payload: { answers: { temperature: 39.5 } },
    flags: ['alarming_vitals'],
  });
  const early = await nurse.sign(id);
  expect((await step('complete', { signatureId: early })).keys).toEqual(['identity', 'bloodPressure', 'waste']);

  await step('checklist');
  for (const signatureId of [early, undefined, 'unknown'])
    expect((await step('complete', { signatureId })).code).toBe('signature_required');
  const signatureId = await nurse.sign(id);
  await step('checklist', { answers: { ...ANSWERS, temperature: '36,5' } });
  const signer = { name: 'Sample Daughter', relationship: 'Daughter' };
  expect((await step('complete', { signatureId, signer })).payload).toEqual({ signatureId, signer });
  expect((await record()).steps.filter((taken) => taken.step === 'checklist')).toHaveLength(4);
});

describe('replays', () => {
  test('Complete sent five times at once, and again later, is one step and one earning', async () => {
    const { step, post, nurse, id, record } = await visitIn('in_service');
    await step('checklist');
    const complete = stepInput('complete', { signatureId: await nurse.sign(id) });
    const replies = await Promise.all(Array.from({ length: 5 }, () => post('steps', complete)));
    const later = await post('steps', complete);
    for (const { status, body } of replies) expect([status, body]).toEqual([200, later.body]);
    expect((await record()).steps).toHaveLength(6);
    expect(await nurse.ok('GET', '/earnings')).toMatchObject({ totalCents: 15_000, items: [{ orderId: id }] });
  });

  test('an id with other vitals, or on another order, is refused and overwrites nothing', async () => {
    const { post, record, nurse } = await visitIn('in_service');
    const first = stepInput('checklist', { answers: { identity: true, temperature: 36.5 } });
    await post('steps', first);
    expect(
      (await post('steps', { ...first, payload: { answers: { temperature: 36.5, identity: true } } })).status,
    ).toBe(200);
    expect((await post('steps', { ...first, payload: { answers: { temperature: 38 } } })).body.code).toBe('id_reused');
    const other = await placeOrder();
    await nurse.drive(other.id, 'in_service');
    expect((await nurse.send('POST', `/orders/${other.id}/steps`, first)).body.code).toBe('id_reused');
    expect((await record()).order.progress.answers.temperature).toBe(36.5);
    expect((await (await visitIn('in_service')).post('steps', first)).status).toBe(200);
  });

  test('a double tap with two ids records one step, while route points land beside it once', async () => {
    const { step, post, record } = await visitIn('contacted');
    const batch = { id: 'batch', points: [{ at: inHours(0), ...DOOR }] };
    const [one, other] = await Promise.all([
      step('depart'),
      step('depart'),
      post('route', batch),
      post('route', batch),
    ]);
    expect([one.code, other.code].sort()).toEqual(['out_of_order', undefined]);
    expect(await record()).toMatchObject({ order: { state: 'en_route' }, steps: [{}, {}], route: batch.points });
  });
});

test.each([inHours(24), '0000-01-01T00:00:00Z'])('a clock that says %s is flagged, and orders nothing', async (at) => {
  const { step, record } = await visitIn('accepted');
  await step('contact', undefined, { at });
  await step('depart');
  expect((await record()).steps).toMatchObject([
    { step: 'contact', at, flags: ['implausible_time'] },
    { step: 'depart', flags: [] },
  ]);
});

describe('ways out', () => {
  test('Cancel works up to arrived, is final and flagged, and earns nothing', async () => {
    const cancel = stamped('cancel', { reason: 'Nobody home' });
    const { post, step, record } = await visitIn('arrived');
    expect((await post('cancel', { ...cancel, reason: '' })).status).toBe(400);
    for (const { body } of [await post('cancel', cancel), await post('cancel', cancel)]) {
      expect(body).toMatchObject({ state: 'cancelled', cancelReason: 'Nobody home', cancelledBy: 'nurse' });
    }
    expect((await step('start')).code).toBe('out_of_order');
    expect(await record()).toMatchObject({ flags: ['cancelled_by_nurse'], earning: null });
    expect((await (await visitIn('in_service')).post('cancel', cancel)).body.code).toBe('out_of_order');
  });

  test('a consultation has no steps, and can be cancelled only while it waits', async () => {
    const cancel = stamped('cancel', { reason: 'Outside my field' });
    const [waiting, active] = [
      await visitIn('accepted', { itemId: 'consult-text' }),
      await visitIn('accepted', { itemId: 'consult-text' }),
    ];
    await active.nurse.ok('POST', `/consultations/${active.id}/start`);
    expect((await waiting.step('contact')).code).toBe('out_of_order');
    expect((await waiting.post('cancel', cancel)).body.state).toBe('cancelled');
    expect((await active.post('cancel', cancel)).body.code).toBe('out_of_order');
  });

  test('an incident overtakes queued steps, bars none, and keeps any evidence as it came', async () => {
    const { post, step, record } = await visitIn('accepted');
    const items = [{ note: 'NUL \0 and half an emoji \ud83d' }, { photo: 'A'.repeat(3_000_000) }];
    const evidence = stamped('evidence', { kind: 'refused_upload', items });
    await post('incidents', stamped('help', { kind: 'cannot_finish', note: 'Patient collapsed' }));
    for (let sent = 0; sent < 2; sent++) expect((await post('incidents', evidence)).status).toBe(200);
    expect((await step('contact')).step).toBe('contact');
    expect(await record()).toMatchObject({
      flags: ['cannot_finish', 'refused_upload'],
      incidents: [{ id: 'help' }, { items }],
    });
  });

  test('care given on an order that the operator cancelled meanwhile is checked, kept, flagged and unpaid', async () => {
    const { nurse, id, step, record } = await visitIn('arrived');
    const { next } = await nurse.listen();
    await operator.ok('POST', `/operator/orders/${id}/cancel`, { reason: 'Family called' });
    await operator.ok('PUT', `/operator/nurses/${nurse.id}/verification`, { verification: 'rejected' });
    expect(await next('order:updated')).toEqual({ id });

    expect((await step('checklist')).code).toBe('out_of_order');
    await step('start');
    await step('checklist');
    expect((await nurse.upload(id, 'photo', await makeJpeg())).status).toBe(200);
    expect((await step('complete', { signatureId: await nurse.sign(id) })).flags).toEqual(['uploaded_after_cancel']);
    const order = { state: 'cancelled', cancelledBy: 'operator', progress: { state: 'completed' } };
    expect(await record()).toMatchObject({ order, earning: null });

    const pay = (amountCents) => operator.send('POST', `/operator/orders/${id}/pay`, { amountCents });
    expect([await pay(9000), await pay(9000), await pay(100)].map(({ status }) => status)).toEqual([200, 200, 409]);
    expect((await nurse.ok('GET', '/earnings')).totalCents).toBe(9000);
  });

  test("the operator can't cancel or pay a completed order", async () => {
    const { id } = await visitIn('completed');
    expect((await operator.send('POST', `/operator/orders/${id}/cancel`, { reason: 'Late' })).status).toBe(409);
    expect((await operator.send('POST', `/operator/orders/${id}/pay`, { amountCents: 15_000 })).status).toBe(409);
  });
});
