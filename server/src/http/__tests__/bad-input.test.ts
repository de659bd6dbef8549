import { afterAll, expect, test } from 'vitest';

import { ALL_WEEK, ANSWERS, CATALOGUE, DOOR, inHours, PATIENT, startTestServer, stepInput } from '../../testing';

const server = await startTestServer({ codesPerIpPerHour: 1000 });
afterAll(server.close);
const { operator, routes } = server;

const nurse = await server.addNurse();
const visit = await server.placeOrder();
await nurse.drive(visit.id, 'in_service');
const tokens = { public: '', nurse: nurse.token, operator: operator.token, patient: visit.patientUrl.split('#')[1] };

async function sendRaw(method, path, { token = nurse.token, type = 'application/json', body = undefined } = {}) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'x-request-id': 'from-the-phone' };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, echo: response.headers.get('x-request-id'), text: await response.text() };
}

function expectRefusal({ status, echo, text }, what) {
  expect({ what, isRefused: status >= 400 && status < 500, echo }).toEqual({
    what,
    isRefused: true,
    echo: 'from-the-phone',
  });
  expect(JSON.parse(text)).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/\w/) });
}

const ODD_VALUES = [
  null,
  '',
  'a\0b',
  '\ud83d',
  "'); --",
  'x'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  -1,
  1e308,
  2 ** 31,
  5e-324,
  [],
  {},
];

/** Copies of a value, each with one place in it made odd. */
function spoiled(value) {
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  const withChild = (key, child) => Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: child });
  return [...ODD_VALUES, ...children.flatMap(([key, child]) => spoiled(child).map((odd) => withChild(key, odd)))];
}

const stamp = { id: 'entry', at: inHours(0) };
const field = { key: 'k', label: 'L', type: 'choice', required: true, options: ['a'], unit: 'cm' };

test.each([
  ['POST', '/auth/verify', { phone: '13800138000', code: '123456' }],
  ['PUT', '/me', { name: 'N', licenceNo: 'L', radiusKm: 5, acceptingNow: true, homeLat: 31, homeLng: 121 }],
  ['PUT', '/me/offerings', { itemIds: ['wound-dressing'] }],
  ['PUT', '/me/availability', { slots: [ALL_WEEK[0]], exceptions: [{ date: '2027-02-01', closed: true }] }],
  ['POST', '/orders/:id/steps', stepInput('checklist', { answers: { ...ANSWERS, remarks: 'R' } })],
  ['POST', '/orders/:id/route', { id: 'entry', points: [{ at: stamp.at, ...DOOR }] }],
  ['POST', '/orders/:id/incidents', { ...stamp, kind: 'refused_upload', note: 'N', items: [1] }],
  ['POST', '/orders/:id/cancel', { ...stamp, reason: 'R' }],
  ['POST', '/orders/:id/reschedule', { requestedAt: inHours(5) }],
  ['POST', '/orders/:id/messages/read', { sequence: 1 }],
  [
    'POST',
    '/operator/orders',
    {
      itemId: 'wound-dressing',
      ...PATIENT,
      ...DOOR,
      coordSystem: 'gcj02',
      requestedAt: inHours(5),
      feeCents: 1,
      reference: undefined,
    },
  ],
  ['POST', '/operator/orders/:id/pay', { amountCents: 1 }],
  ['PUT', `/operator/nurses/${nurse.id}/home`, { ...DOOR, coordSystem: 'bd09' }],
  ['PUT', '/operator/catalogue', { items: [CATALOGUE.items[0]], templates: [{ id: 'basic', fields: [field] }] }],
])('no odd value in %s %s is a server error, and the record stays readable', async (method, route, good) => {
  const client = route.startsWith('/operator') ? operator : nurse;
  for (const [index, body] of spoiled(good).entries()) {
    if (body?.id && body.id === good.id) body.id += `-${index}`;
    const reply = await client.send(method, route.replace(':id', visit.id), body);
    expect(reply.status, JSON.stringify([body, reply.body]).slice(0, 600)).toBeLessThan(500);
  }
  await nurse.ok('GET', `/records/${visit.id}`);
  expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
});

test('every route refuses an odd id, and survives an odd query', async () => {
  const queries = [
    'cursor=%00',
    'cursor=99999999999999_a',
    'cursor=a&cursor=b',
    'lat=NaN&lng=1',
    'lat=1',
    'month=2999-12',
    'after=%00',
    'phone=%00',
    'state=x',
  ];
  for (const { method, url, access } of routes) {
    const token = tokens[access];
    for (const id of url.includes(':') ? ['%00', '%ED%A0%BD', '%', 'x'.repeat(300)] : []) {
      expectRefusal(await sendRaw(method, url.replace(/:\w+/g, id), { token }), `${url} ${id}`);
    }
    for (const query of method === 'GET' && !url.endsWith('/backup') ? queries : []) {
      const { status } = await sendRaw(method, `${url.replace(/:\w+/g, visit.id)}?${query}`, { token });
      expect(status, `${url}?${query}`).toBeLessThan(500);
    }
  }
  expect((await nurse.send('GET', '/orders/matched?cursor=nonsense')).body.keys).toEqual(['cursor']);
});

test.each([
  ['cut-off JSON', { body: '{"id":' }, /JSON/],
  ['no body', {}, /body/],
  ['a note in GBK', { body: Buffer.from('{"note":"\xcd\xf5"}', 'latin1') }, /UTF-8/],
  ['deep nesting', { body: `{"items":${'['.repeat(100_000)}${']'.repeat(100_000)}}` }, /nested/],
  ['a prototype key', { body: '{"__proto__":{"id":"a"}}' }, /JSON/],
  ['another content type', { type: 'application/xml', body: '<a/>' }, /Content-Type/],
  ['a form', { type: 'application/x-www-form-urlencoded', body: 'a=1' }, /Content-Type/],
  ['over a megabyte', { body: JSON.stringify('x'.repeat(1_050_000)) }, /too large/],
])('a step with %s is refused with the cause', async (what, request, cause) => {
  const reply = await sendRaw('POST', `/api/orders/${visit.id}/steps`, request);
  expectRefusal(reply, what);
  expect(reply.text).toMatch(cause);
});

const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nbytes';
test.each([
  ['no boundary', 'multipart/form-data', 'bytes'],
  ['the wrong boundary', 'multipart/form-data; boundary=other', `${FILE_PART}\r\n--b--`],
  ['a cut-off file', 'multipart/form-data; boundary=b', FILE_PART],
  ['no fields', 'multipart/form-data; boundary=b', `${FILE_PART}\r\n--b--`],
  ['two files', 'multipart/form-data; boundary=b', `${FILE_PART}\r\n${FILE_PART}\r\n--b--`],
  ['an empty body', 'multipart/form-data; boundary=b', ''],
  ['JSON', 'application/json', '{}'],
])(
  'an upload with %s is refused',
  async (what, type, body) => {
    expectRefusal(await sendRaw('POST', '/api/attachments', { type, body }), what);
  },
  10_000,
);

test('an unknown route is a 404 of ours, and Accept takes an empty JSON body', async () => {
  expectRefusal(await sendRaw('GET', '/api/unknown'), 'unknown');
  expect(await sendRaw('POST', `/api/orders/${visit.id}/accept`)).toMatchObject({
    status: 200,
    echo: 'from-the-phone',
  });
});
