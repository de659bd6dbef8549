import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

import { dropEndedSessions } from '../../realtime/nurseSockets';
import { Client, DOOR, formOf, inHours, makeJpeg, startTestServer, stepInput } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, anonymous, context, routes } = server;

const linkOf = ({ patientUrl }) => new Client(server.url, patientUrl.split('#')[1]);
const expire = ({ id }) =>
  context.db.updateTable('sessions').set({ expiresAt: new Date() }).where('nurseId', '=', id).execute();

// One nurse has a visit with a photo, a message and a ringing call, and a consultation.
const [owner, stranger, expired] = [await server.addNurse(), await server.addNurse(), await server.addNurse()];
const visit = await server.placeOrder();
const consultation = await server.placeOrder({ itemId: 'consult-text' });
const [othersOrder, endedOrder] = [await server.placeOrder(), await server.placeOrder()];
const jpeg = await makeJpeg();
await owner.drive(visit.id, 'in_service');
await owner.accept(consultation.id);
await stranger.accept(othersOrder.id);
await owner.upload(visit.id, 'photo', jpeg, { id: 'her-photo' });
await linkOf(visit).listen('/patient');
const { roomToken } = await owner.ok('POST', '/calls', { orderId: visit.id });
await operator.ok('POST', `/operator/orders/${endedOrder.id}/cancel`, { reason: 'Placed twice' });
await expire(expired);

const callers = {
  nobody: anonymous,
  'an expired token': expired,
  'an ended link': linkOf(endedOrder),
  nurse: stranger,
  patient: linkOf(othersOrder),
  operator,
};

/** Calls a route on the owner's things, with a body that every route accepts. */
function tryRoute(client, { method, url }) {
  const id = url.includes('/attachments/') ? 'her-photo' : url.includes('/consultations/') ? consultation.id : visit.id;
  const fields = { id: 'new', at: inHours(0), orderId: visit.id };
  const json = {
    ...stepInput('checklist'),
    ...fields,
    kind: 'emergency_call',
    reason: 'Why',
    summary: 'Done',
    sequence: 1,
  };
  const body = url.endsWith('/attachments')
    ? formOf({ ...fields, kind: 'photo' }, jpeg)
    : { ...json, requestedAt: inHours(5), points: [{ at: inHours(0), ...DOOR }] };
  return client.send(method, url.slice(4).replace(/:\w+/g, id), method === 'GET' ? undefined : body);
}
const herRecords = () => Promise.all([visit, consultation].map(({ id }) => owner.ok('GET', `/records/${id}`)));
const named = (list) => list.map((route) => [`${route.method} ${route.url}`, route]);

test('only sign-in, health and the API description are public', () => {
  const open = routes.filter(({ access }) => access === 'public').map(({ url }) => url);
  expect(open.sort()).toEqual(['/api/auth/code', '/api/auth/verify', '/api/health', '/api/openapi.json']);
});

test.each(named(routes.filter(({ access }) => access !== 'public')))(
  '%s refuses everyone else',
  async (_name, route) => {
    for (const [caller, client] of Object.entries(callers).filter(([name]) => name !== route.access)) {
      const { status, body } = await tryRoute(client, route);
      expect({ caller, status, code: body.code }).toEqual({ caller, status: 401, code: 'unauthorized' });
    }
  },
);

const namesHerThings = ({ url, access }) => access === 'nurse' && /:id|\/calls$|\/attachments$/.test(url);
test.each(named(routes.filter(namesHerThings)))("%s hides another nurse's order", async (_name, route) => {
  const before = await herRecords();
  expect((await tryRoute(stranger, route)).status).toBe(route.url.endsWith('/accept') ? 409 : 404);
  expect(await herRecords()).toEqual(before);
});

test("a patient's link shows no photo of the visit, be it their own or another's", async () => {
  for (const order of [visit, othersOrder]) {
    expect((await linkOf(order).send('GET', '/patient/attachments/her-photo')).status).toBe(404);
  }
});

describe.each([
  ['/', 'nurse'],
  ['/patient', 'patient'],
])('the socket at %s', (namespace, access) => {
  test('refuses everyone else', async () => {
    for (const [, client] of Object.entries(callers).filter(([name]) => name !== access)) {
      await expect(client.listen(namespace)).rejects.toThrow('unauthorized');
    }
    await expect(anonymous.listen(namespace, { token: { nested: true } })).rejects.toThrow('unauthorized');
  });

  test("refuses every event on someone else's order, and every malformed one", async () => {
    const { socket } = await callers[access].listen(namespace);
    const served = context.realtime.io.of(namespace).sockets.get(socket.id);
    const events = served.eventNames().filter((name) => name.includes(':'));
    expect(events).toContain('message:send');
    const before = await herRecords();
    const payload = { id: 'new', orderId: visit.id, text: 'Hello', roomToken, outcome: 'hung_up' };
    for (const event of events) {
      expect((await socket.emitWithAck(event, payload)).error?.code, event).toMatch(/not_found|out_of_order/);
      for (const junk of [null, 'text', [], { roomToken: '\0', id: '\0' }]) {
        expect([event, (await socket.emitWithAck(event, junk)).error?.code]).toEqual([event, 'invalid']);
      }
    }
    expect(await herRecords()).toEqual(before);
  });
});

test('a socket is dropped once its session has expired', async () => {
  const nurse = await server.addNurse();
  const { socket } = await nurse.listen();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  await expire(nurse);
  await dropEndedSessions(context);
  expect(await dropped).toBe('io server disconnect');
});

test('the manual and the OpenAPI document name every route', async () => {
  const manual = readFileSync(join(import.meta.dirname, '../../../../docs/api.md'), 'utf8');
  const { paths } = await anonymous.ok('GET', '/openapi.json');
  expect(paths['/api/operator/orders'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['itemId', 'patientName', 'patientPhone', 'requestedAt'],
    properties: { patientPhone: { type: 'string' } },
  });
  for (const { method, url } of routes) {
    expect(manual).toContain(`\`${method} ${url.slice(4)}\``);
    if (!url.endsWith('.json')) expect(paths[url.replace(/:(\w+)/g, '{$1}')]).toHaveProperty(method.toLowerCase());
  }
});
