import { CONVERSATION_LIMITS } from '@home-nursing/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { Client, formOf, makeJpeg, startTestServer, type TestServer } from '../../testing';
import { acceptedOrder, refusal, secretOf } from './scene';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe('messages', () => {
  test('reach both parties, and a reader who was away catches up in order', async () => {
    const { id, nurse, patient, phone, page, say, record } = await acceptedOrder(server);
    const { data: first } = await say(phone, { text: ' <b>Hello</b> ' });
    const { data: second } = await say(page, { text: 'Come in' });

    expect(first).toMatchObject({ sender: 'nurse', text: '<b>Hello</b>', consultationId: null });
    expect(await page.next('message:new')).toEqual(first);
    expect(await phone.next('message:new', ({ sender }) => sender === 'patient')).toEqual(second);
    expect(await nurse.list(`/orders/${id}/messages?after=${first.id}`)).toEqual([second]);
    expect(await patient.list('/patient/messages')).toEqual([first, second]);
    expect((await record()).messages).toEqual([first, second]);
    expect((await nurse.send('GET', `/orders/${id}/messages?after=unknown`)).body.keys).toEqual(['after']);
  });

  test('sent again are stored once, even from two sockets at once or after the order has ended', async () => {
    const { id, nurse, phone, page, say, record } = await acceptedOrder(server);
    const message = { id: 'once', text: 'On my way' };
    const replies = await Promise.all([say(phone, message), say(await nurse.listen(), message)]);
    expect(replies[1]).toEqual(replies[0]);
    expect(await say(phone, { ...message, text: 'Other words' })).toEqual(refusal('id_reused'));
    expect(await say(page, message)).toEqual(refusal('id_reused'));

    await server.operator.ok('POST', `/operator/orders/${id}/cancel`, { reason: 'Test' });
    expect(await say(phone, message)).toEqual(replies[0]);
    expect(await say(phone, { text: 'Too late' })).toEqual(refusal('out_of_order'));
    expect((await record()).messages).toHaveLength(1);
  });

  test("never give the nurse the patient's number", async () => {
    const { phone, page, say, record } = await acceptedOrder(server);
    for (const typed of ['13912345678', '+86 139-1234-5678', '１３９ １２３４ ５６７８', '幺三九一二三四五六七八']) {
      const message = { id: `n${typed.length}${typed.charCodeAt(0)}`, text: `Ring ${typed}` };
      expect((await say(page, message)).data.text).toContain('139****5678');
      expect(await say(page, message)).toHaveProperty('data');
    }
    await say(phone, { text: 'I will' });
    const texts = [...phone.heard.map(({ data }) => data?.text), ...(await record()).messages.map(({ text }) => text)];
    expect(texts.join()).not.toMatch(/1234|１２３４|一二三四/);
  });

  test('that are malformed are refused, and the socket goes on working', async () => {
    const { phone, say } = await acceptedOrder(server);
    for (const bad of [
      { text: '  ' },
      { text: 'x'.repeat(2001) },
      { text: 'a\0b' },
      { text: 7 },
      { attachmentId: 'no' },
    ]) {
      expect(await say(phone, bad)).toEqual(refusal('invalid'));
    }
    phone.socket.emit('message:send', null);
    expect(await phone.socket.emitWithAck('message:send')).toEqual(refusal('invalid'));
    expect(await say(phone, { text: 'Still here' })).toHaveProperty('data');
  });

  test('past the limit of a minute are refused, and a long chat is read in pages', async () => {
    const { id, nurse, phone, page, say } = await acceptedOrder(server);
    const texts = Array.from({ length: CONVERSATION_LIMITS.messagesPerMinute }, (_, index) => String(index));
    await Promise.all(texts.map((text) => say(page, { text })));
    expect(await say(page, { text: 'One more' })).toEqual(refusal('too_many_requests'));
    await say(phone, { text: 'Hers' });
    expect((await nurse.list(`/orders/${id}/messages`)).map(({ text }) => text)).toEqual([...texts, 'Hers']);
  });

  test('count as unread until she has seen them', async () => {
    const { id, nurse, phone, page, say } = await acceptedOrder(server);
    const { data: first } = await say(page, { text: 'One' });
    await say(phone, { text: 'Hers' });
    await say(page, { text: 'Two' });
    expect(await nurse.list('/messages/unread')).toEqual([{ orderId: id, kind: 'visit', count: 2 }]);
    await nurse.ok('POST', `/orders/${id}/messages/read`, { sequence: first.sequence });
    expect(await nurse.list('/messages/unread')).toMatchObject([{ count: 1 }]);
  });

  test("stay out of reach of another order's parties", async () => {
    const [ours, theirs] = [await acceptedOrder(server), await acceptedOrder(server)];
    await ours.say(ours.page, { text: 'Private' });
    expect(await ours.say(theirs.phone, { text: 'Hello' })).toEqual(refusal('not_found'));
    expect(await ours.say(theirs.page, { text: 'Hello' })).toEqual(refusal('not_found'));
    expect((await theirs.nurse.send('GET', `/orders/${ours.id}/messages`)).status).toBe(404);
    expect(JSON.stringify([theirs.phone.heard, theirs.page.heard, server.logLines])).not.toContain('Private');
  });
});

describe('images', () => {
  test("the patient's is cleaned, stored once, and reaches the nurse", async () => {
    const { nurse, patient, page, say, record } = await acceptedOrder(server);
    const jpeg = await makeJpeg(2000, 1000);
    const upload = (file: Uint8Array) => patient.send('PUT', '/patient/attachments/mine', formOf({}, file));
    const { id } = (await upload(jpeg)).body;
    expect((await upload(jpeg)).body).toEqual({ id });
    expect((await upload(Buffer.from('not an image'))).body.code).toBe('bad_image');

    await say(page, { attachmentId: id });
    expect(await sharp(await nurse.ok('GET', `/attachments/${id}`)).metadata()).toMatchObject({ width: 1600 });
    expect((await record()).attachments).toHaveLength(1);
  });

  test("the patient sees those that she sends, and never a visit's photo", async () => {
    const { id, nurse, patient, phone, page, say } = await acceptedOrder(server);
    for (const step of ['contact', 'depart', 'arrive', 'start'] as const) await nurse.step(id, step);
    await nurse.upload(id, 'photo', await makeJpeg(), { id: 'wound' });
    await nurse.upload(id, 'chat_image', await makeJpeg(), { id: 'leaflet' });
    const statusOf = async (name: string) => (await patient.send('GET', `/patient/attachments/${name}`)).status;

    expect(await statusOf('leaflet')).toBe(404);
    await say(phone, { attachmentId: 'leaflet' });
    expect(await statusOf('leaflet')).toBe(200);
    expect(await say(page, { attachmentId: 'wound' })).toEqual(refusal('invalid'));
    expect(await statusOf('wound')).toBe(404);
  });
});

describe("the patient's link", () => {
  test('has no chat until a nurse accepts, and then names her', async () => {
    const nurse = await server.addNurse();
    const { id, patientUrl } = await server.placeOrder();
    const patient = new Client(server.url, secretOf(patientUrl));
    const page = await patient.listen('/patient');
    expect(await patient.ok('GET', '/patient/order')).toMatchObject({ orderId: id, nurseName: null });
    const early = await page.socket.emitWithAck('message:send', { id: 'a', orderId: id, text: 'Anyone?' });
    expect(early).toEqual(refusal('out_of_order'));

    await nurse.accept(id);
    await page.next('order:changed');
    expect(await patient.ok('GET', '/patient/order')).toEqual({
      orderId: id,
      itemName: 'Wound dressing',
      requestedAt: expect.any(String),
      nurseName: 'Sample Nurse Li',
    });
  });

  test("stops working when the order ends, and is never a nurse's token", async () => {
    const { id, nurse, patient, page } = await acceptedOrder(server);
    await expect(patient.listen()).rejects.toThrow('unauthorized');
    await expect(nurse.listen('/patient')).rejects.toThrow('unauthorized');

    const dropped = new Promise((resolve) => page.socket.once('disconnect', resolve));
    await nurse.ok('POST', `/orders/${id}/cancel`, { id: 'c', at: new Date().toISOString(), reason: 'Unwell' });
    expect(await dropped).toBe('io server disconnect');
    await expect(patient.listen('/patient')).rejects.toThrow('unauthorized');
    const routes = server.routes.filter(({ access }) => access === 'patient');
    const replies = routes.map(({ method, url }) => patient.send(method, url.replace('/api', '').replace(':id', 'x')));
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([401, 401, 401, 401]);
  });
});
