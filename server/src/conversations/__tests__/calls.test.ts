import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { listenOnLoopback } from '../../../../scripts/lib/ports';
import { ON_POSTGRES, startTestServer, type TestServer } from '../../testing';
import { acceptedOrder, refusal } from './scene';

const iceServers = [{ urls: 'stun:127.0.0.1:3478' }];

let server: TestServer;
/** On PostgreSQL the patient is connected to a second server. */
let patientServer: TestServer;

beforeAll(async () => {
  server = await startTestServer({ iceServers });
  const { databaseUrl } = server.context.settings;
  patientServer = ON_POSTGRES ? await startTestServer({ iceServers, databaseUrl }) : server;
});
afterAll(async () => {
  if (patientServer !== server) await patientServer.close();
  await server.close();
});

async function ringing() {
  const scene = await acceptedOrder(server, {}, patientServer);
  const call = () => scene.nurse.ok('POST', '/calls', { orderId: scene.id });
  const room = await call();
  expect(await scene.page.next('call:ringing')).toEqual(room);
  return { ...scene, call, room, roomToken: room.roomToken };
}

test('a call rings, is signalled both ways, and is logged', async () => {
  const { phone, page, room, roomToken, record } = await ringing();
  expect(room.iceServers).toEqual(iceServers);
  expect(await page.socket.emitWithAck('call:answer', { roomToken })).toEqual({ data: { roomToken } });

  // Longer than one PostgreSQL notification can carry.
  const offer = { roomToken, description: { type: 'offer', sdp: 'v'.repeat(12_000) } };
  const candidate = { roomToken, candidate: { candidate: 'host', sdpMid: '0' } };
  page.socket.emit('call:signal', offer);
  expect(await phone.next('call:signal')).toEqual(offer);
  phone.socket.emit('call:signal', candidate);
  expect(await page.next('call:signal')).toEqual(candidate);

  await phone.socket.emitWithAck('call:connected', { roomToken });
  page.socket.emit('call:end', { roomToken, outcome: 'hung_up' });
  expect(await phone.next('call:ended')).toEqual({ roomToken, outcome: 'hung_up' });
  expect(await phone.socket.emitWithAck('call:signal', candidate)).toEqual(refusal('not_found'));
  expect((await record()).calls).toMatchObject([{ connectedAt: expect.any(String), outcome: 'hung_up' }]);
});

test('a page that opens late rings too, and only one page gets the call', async () => {
  const { patient, page, roomToken } = await ringing();
  const late = await patient.listen('/patient');
  expect(await late.next('call:ringing')).toMatchObject({ roomToken });
  await late.socket.emitWithAck('call:answer', { roomToken });
  await page.next('call:answered');
  expect(await page.socket.emitWithAck('call:answer', { roomToken })).toEqual(refusal('out_of_order'));
});

test("a call that nobody ends rings out, and can't be claimed as connected", async () => {
  const { phone, page, roomToken, record } = await ringing();
  await phone.socket.emitWithAck('call:connected', { roomToken });
  await sql`update calls set started_at = now() - interval '46 s' where id = ${roomToken}`.execute(server.context.db);
  expect(await page.socket.emitWithAck('call:answer', { roomToken })).toEqual(refusal('out_of_order'));
  expect((await record()).calls).toMatchObject([
    { connectedAt: null, endedAt: expect.any(String), outcome: 'unanswered' },
  ]);
});

test('calling again ends the last call, and so does the end of the order', async () => {
  const { id, nurse, phone, page, call, roomToken } = await ringing();
  const second = await call();
  expect(await page.next('call:ended')).toEqual({ roomToken, outcome: 'unanswered' });

  await server.operator.ok('POST', `/operator/orders/${id}/cancel`, { reason: 'Test' });
  await phone.next('call:ended', (end) => end.roomToken === second.roomToken);
  expect((await nurse.send('POST', '/calls', { orderId: id })).body.code).toBe('out_of_order');
  await expect.poll(() => page.socket.connected).toBe(false);
});

test("a room is closed to another order's parties, even with its token", async () => {
  const { id, roomToken, record } = await ringing();
  const others = await acceptedOrder(server);
  expect((await others.nurse.send('POST', '/calls', { orderId: id })).status).toBe(404);
  expect(await others.page.socket.emitWithAck('call:answer', { roomToken })).toEqual(refusal('out_of_order'));
  for (const { socket } of [others.phone, others.page]) {
    for (const event of ['call:signal', 'call:connected', 'call:end']) {
      expect(await socket.emitWithAck(event, { roomToken, outcome: 'failed' })).toEqual(refusal('not_found'));
    }
  }
  expect((await record()).calls).toMatchObject([{ endedAt: null }]);
});

test('a gateway gives a masked number, which counts as contact, and one that fails or gives the real number is refused', async () => {
  const asked: unknown[] = [];
  const replies = ['{"maskedNumber":"+86 170 0000 0001,123#"}', '{"maskedNumber":"139-1234-5678"}', '<html>', ''];
  const gateway = createServer(async (request, response) => {
    asked.push(await json(request));
    const reply = replies.shift();
    response.writeHead(reply ? 200 : 503).end(reply);
  });
  const { settings } = server.context;
  settings.callWebhookUrl = await listenOnLoopback(gateway);
  onTestFinished(() => {
    settings.callWebhookUrl = undefined;
    gateway.close();
  });

  const { id, nurse, record } = await acceptedOrder(server, { itemId: 'consult-phone' });
  const call = () => nurse.send('POST', '/calls', { orderId: id });
  expect((await call()).body).toEqual({ maskedNumber: '+86 170 0000 0001,123#' });
  expect(asked).toEqual([{ orderId: id, nursePhone: nurse.phone, patientPhone: '+8613912345678' }]);
  while (replies.length > 0) expect(await call()).toMatchObject({ status: 502, body: { code: 'gateway_failed' } });
  expect((await record()).calls).toMatchObject([{ channel: 'masked_number', outcome: null }]);
  await nurse.ok('POST', `/consultations/${id}/close`, { summary: 'Advised by phone' });
  expect((await record()).flags).toEqual([]);
  expect(server.logLines.join()).not.toMatch(/1234.?5678/);
});
