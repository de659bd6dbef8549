import { createServer } from 'node:http';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { listenOnLoopback } from '../../../../scripts/lib/ports';
import { Client, randomPhone, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { anonymous, codes, context } = server;
const { db } = context;

const askCode = (phone) => anonymous.send('POST', '/auth/code', { phone });
const verify = (phone, code = codes.get(phone)) => anonymous.send('POST', '/auth/verify', { phone, code });
const letLimitsLapse = () =>
  db
    .updateTable('allowances')
    .set({ resetsAt: new Date(0) })
    .execute();
const wrongCode = (phone) => (codes.get(phone) === '000000' ? '000001' : '000000');

async function phoneWithCode() {
  const phone = randomPhone();
  await askCode(phone);
  return phone;
}

test('the first sign-in makes a pending account, and the next finds it however the number is typed', async () => {
  expect((await askCode('１３８ ００１３ ８０００')).body).toEqual({ ok: true });
  const first = await verify('+8613800138000');
  expect(first.body).toMatchObject({ isNew: true, nurse: { phone: '+8613800138000', verification: 'pending' } });

  await letLimitsLapse();
  await askCode('13800138000');
  const second = await verify('+86 138-0013-8000', codes.get('+8613800138000').replace(/^.../, '$& '));
  expect(second.body).toMatchObject({ isNew: false, nurse: { id: first.body.nurse.id } });
});

test('a code works once, even when it is sent five times at once', async () => {
  const phone = await phoneWithCode();
  const replies = await Promise.all(Array.from({ length: 5 }, () => verify(phone)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries, the right code gets %i', async (tries, status) => {
  const phone = await phoneWithCode();
  const wrong = await Promise.all(Array.from({ length: tries }, () => verify(phone, wrongCode(phone))));
  for (const reply of wrong) expect(reply).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
  expect((await verify(phone)).status).toBe(status);
});

test('a code lasts five minutes', async () => {
  const phone = await phoneWithCode();
  const stored = await db.selectFrom('signInCodes').selectAll().where('phone', '=', phone).executeTakeFirst();
  expect((Date.parse(stored.expiresAt) - Date.now()) / 60_000).toBeCloseTo(5, 0);
  await db.updateTable('signInCodes').set({ expiresAt: new Date() }).execute();
  expect((await verify(phone)).body.message).toMatch(/expired/);
});

test('a second code within a minute is refused with the wait, and the first still works', async () => {
  const phone = await phoneWithCode();
  const { status, body, headers } = await askCode(phone);
  expect([status, body.code]).toEqual([429, 'too_many_requests']);
  expect(body.retryAfterSeconds).toBeGreaterThan(40);
  expect(headers.get('retry-after')).toBe(String(body.retryAfterSeconds));
  expect((await verify(phone)).status).toBe(200);
});

test('codes and tokens are neither stored nor logged as they are', async () => {
  const phone = await phoneWithCode();
  const { token } = (await verify(phone)).body;
  const rows = await Promise.all(['signInCodes', 'sessions'].map((name) => db.selectFrom(name).selectAll().execute()));
  expect(JSON.stringify(rows) + server.logLines).not.toMatch(new RegExp(`\\b${codes.get(phone)}\\b|${token}`));
});

test("signing out ends that phone's token and socket, and leaves her other phone", async () => {
  const nurse = await server.addNurse();
  const otherPhone = new Client(server.url, await context.sessions.open(nurse.id));
  const { socket } = await nurse.listen();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  await nurse.ok('POST', '/auth/sign-out');
  await dropped;
  expect((await nurse.send('GET', '/me')).status).toBe(401);
  await expect(nurse.listen()).rejects.toThrow('unauthorized');
  expect((await otherPhone.send('GET', '/me')).status).toBe(200);
});

test('a session in use is renewed', async () => {
  const nurse = await server.addNurse();
  const hers = (query) => query.where('nurseId', '=', nurse.id);
  await hers(db.updateTable('sessions').set({ expiresAt: new Date(Date.now() + 60_000) })).execute();
  await nurse.ok('GET', '/me');
  const { expiresAt } = await hers(db.selectFrom('sessions').selectAll()).executeTakeFirst();
  expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1);
});

describe('through a gateway', () => {
  test('a failure or a hang is a clear error that costs her no wait, and the address limit holds', async () => {
    let answer;
    const gateway = createServer((request, response) => answer(request, response));
    const codeWebhookUrl = await listenOnLoopback(gateway);
    const gated = await startTestServer({ codeWebhookUrl, webhookTimeoutMs: 1500, codesPerIpPerHour: 3 });
    onTestFinished(async () => {
      await gated.close();
      gateway.close().closeAllConnections();
    });
    const ask = (phone = '13800138000') => gated.anonymous.send('POST', '/auth/code', { phone });

    answer = (_request, response) => response.writeHead(500).end();
    expect(await ask()).toMatchObject({ status: 502, body: { message: expect.stringContaining('answered 500') } });
    answer = () => {};
    expect(await ask()).toMatchObject({ status: 502, body: { message: expect.stringContaining('within 1.5 s') } });

    let sent;
    answer = async (request, response) => {
      sent = JSON.parse(Buffer.concat(await request.toArray()).toString());
      response.writeHead(204).end();
    };
    expect((await ask()).status).toBe(200);
    expect(sent).toEqual({ phone: '+8613800138000', code: expect.stringMatching(/^\d{6}$/) });
    expect((await ask(randomPhone())).body.message).toMatch(/from this address/);
    expect((await gated.anonymous.send('POST', '/auth/verify', sent)).status).toBe(200);
  });
});
