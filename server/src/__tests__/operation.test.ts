import { request } from 'node:http';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { startCluster } from '../../../scripts/lib/postgres';
import {
  Client,
  createDatabase,
  inHours,
  ON_POSTGRES,
  randomPhone,
  startTestServer,
  stepInput,
  TestNurse,
} from '../testing';
import { startCommand } from '../testing/command';

const via = (url, { token, id, phone }) => new TestNurse(url, token, id, phone);
const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 100 });

async function twoServers(clusterUrl) {
  const { url: databaseUrl, drop } = await createDatabase(clusterUrl);
  onTestFinished(drop);
  const settings = { databaseUrl, operatorKey: 'k'.repeat(32) };
  // Started together, as a deployment would, on a database that has yet to be migrated.
  const servers = await Promise.all([startTestServer(settings), startTestServer(settings)]);
  for (const server of servers) onTestFinished(server.close);
  return servers;
}

test('shutdown answers the request under way, and lets phones reconnect by themselves', async () => {
  const server = await startTestServer();
  const [nurse, { id }] = [await server.addNurse(), await server.placeOrder()];
  await nurse.accept(id);
  const { socket } = await nurse.listen();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));

  const headers = {
    authorization: `Bearer ${nurse.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/api/orders/${id}/steps`, { method: 'POST', headers });
  await new Promise((resolve) => slow.once('continue', resolve));
  const closed = server.close();
  expect(await dropped).toBe('transport close');
  const reply = await new Promise((resolve) =>
    slow.once('response', resolve).end(JSON.stringify(stepInput('contact'))),
  );
  expect(reply.resume().statusCode).toBe(200);
  await closed;
});

describe.runIf(ON_POSTGRES)('two servers on one PostgreSQL', () => {
  test('share one winner among 200 accepts, events, sign-outs and rate limits', async () => {
    const [one, other] = await twoServers();
    // Enough of them that the match travels between servers as an attachment.
    const nurses = await Promise.all(Array.from({ length: 400 }, (_, index) => (index % 2 ? one : other).addNurse()));
    const watcher = await other.addNurse();
    const { next, socket } = await watcher.listen();
    const { id } = await one.placeOrder();
    expect((await next('order:matched')).id).toBe(id);

    const replies = await Promise.all(nurses.slice(0, 200).map((nurse) => nurse.accept(id)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(199).fill(409)]);
    expect(await next('order:unavailable')).toEqual({ id });

    await via(one.url, watcher).ok('POST', '/auth/sign-out');
    expect((await watcher.send('GET', '/me')).status).toBe(401);
    await eventually(() => expect(socket.connected).toBe(false));

    const phone = randomPhone();
    await one.anonymous.ok('POST', '/auth/code', { phone });
    expect((await other.anonymous.send('POST', '/auth/code', { phone })).status).toBe(429);
    await other.anonymous.ok('POST', '/auth/verify', { phone, code: one.codes.get(phone) });
  });

  test('book each nurse once and never deadlock, when all ask both for the same clashing orders', async () => {
    const [one, other] = await twoServers();
    const nurses = await Promise.all(Array.from({ length: 8 }, () => one.addNurse()));
    for (let day = 1; day <= 5; day++) {
      const orders = await Promise.all(nurses.map(() => one.placeOrder({ requestedAt: inHours(24 * day) })));
      const asks = nurses.flatMap((nurse) => orders.map(({ id }) => ({ nurse, id })));
      // In opposite orders, so that the two servers' shared commits want each other's locks.
      const replies = await Promise.all([
        ...asks.map(({ nurse, id }) => nurse.accept(id)),
        ...asks.toReversed().map(({ nurse, id }) => via(other.url, nurse).accept(id)),
      ]);
      expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 409]));
      for (const nurse of nurses) expect(await nurse.list('/orders/active')).toHaveLength(day);
    }
  });

  test('take turns at one visit, though each remembers an older state of it', async () => {
    const [one, other] = await twoServers();
    const [nurse, { id }] = [await one.addNurse(), await one.placeOrder()];
    const elsewhere = via(other.url, nurse);
    await nurse.drive(id, 'en_route');
    await elsewhere.step(id, 'arrive');
    expect((await nurse.step(id, 'arrive')).body.code).toBe('out_of_order');
    await nurse.step(id, 'start');
    expect((await elsewhere.step(id, 'checklist')).status).toBe(200);
    const signatureId = await nurse.sign(id);
    await elsewhere.step(id, 'checklist', { answers: {} });
    expect((await nurse.step(id, 'complete', { signatureId })).body.code).toBe('checklist_incomplete');
  });

  test('lose nothing when one is killed in mid-visit', async () => {
    const survivor = await startTestServer();
    onTestFinished(survivor.close);
    const { databaseUrl, operatorKey } = survivor.context.settings;
    const settings = {
      DATABASE_URL: databaseUrl,
      OPERATOR_KEY: operatorKey,
      CODE_WEBHOOK_URL: survivor.url,
      PORT: '0',
    };
    const doomed = startCommand(['serve'], settings);
    const [nurse, { id }] = [await survivor.addNurse(), await survivor.placeOrder()];
    const before = via(await doomed.printed(/"url":"([^"]+)"/), nurse);
    await before.drive(id, 'in_service');

    const checklist = stepInput('checklist');
    const inFlight = before.send('POST', `/orders/${id}/steps`, checklist).catch(() => 'lost');
    setTimeout(() => doomed.child.kill('SIGKILL'), 5);
    await Promise.all([inFlight, doomed.ended]);
    await nurse.ok('POST', `/orders/${id}/steps`, checklist);
    await nurse.step(id, 'complete', { signatureId: await nurse.sign(id) });
    expect(await nurse.ok('GET', `/records/${id}`)).toMatchObject({
      steps: { length: 6 },
      earning: { state: 'pending' },
    });
  });

  test('survive restarts of the database, and still reach each other', async () => {
    const cluster = await startCluster({ fsync: 'off' });
    onTestFinished(cluster.remove);
    const [one, other] = await twoServers(cluster.url);
    const nurse = await other.addNurse();
    const { heard } = await nurse.listen();

    for (let round = 0; round < 3; round++) {
      let isRestarting = true;
      const restarted = cluster.restart().finally(() => (isRestarting = false));
      while (isRestarting) expect([200, 503]).toContain((await nurse.send('GET', '/orders/matched')).status);
      await restarted;
      heard.length = 0;
      await eventually(async () => {
        await one.placeOrder();
        expect(heard).not.toEqual([]);
      });
    }
    expect((await new Client(one.url).send('GET', '/health')).status).toBe(200);
  });
});
