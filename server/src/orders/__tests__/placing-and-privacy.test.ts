import { metresBetween } from '@home-nursing/domain';
import { afterAll, expect, test } from 'vitest';

import { CATALOGUE, Client, DOOR, inHours, PATIENT, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, addNurse, placeOrder } = server;

const readOrder = async (id) => (await operator.ok('GET', `/operator/orders/${id}`)).order;

test.each([
  ['gcj02', 31.2304194, 121.4737061],
  ['bd09', 31.2363541, 121.4802435],
])('an address in %s is stored within 5 m of the door, and Arrive passes there', async (coordSystem, lat, lng) => {
  const door = { lat: 31.2323443, lng: 121.4691633 };
  const [nurse, { id }] = [await addNurse(), await placeOrder({ coordSystem, lat, lng })];
  expect(metresBetween(await readOrder(id), door)).toBeLessThan(5);
  await nurse.drive(id, 'en_route');
  expect((await nurse.step(id, 'arrive', {}, door)).body.flags).toEqual([]);
});

test.each([
  [{ coordSystem: undefined }, /coordSystem is required/],
  [{ address: ' ' }, /address is required/],
  [{ lat: DOOR.lng, lng: DOOR.lat }, /swapped/],
  [{ lat: 0, lng: 0 }, /missing position/],
  [{ itemId: 'unknown' }, /itemId isn't in the catalogue/],
  [{ requestedAt: '2099-01-01T10:00:00' }, /requestedAt.*offset/],
  [{ feeCents: 10.5 }, /feeCents/],
  [{ patientPhone: '123' }, /patientPhone/],
  [{ lat: 'N/A' }, /lat.*number/],
  [{ notes: undefined, Note: 'Allergic to iodine' }, /Note.*Write it as notes/],
  [{ fee_cents: 100 }, /fee_cents.*Write it as feeCents/],
])('an order with %j is refused with the cause', async (changes, cause) => {
  await expect(placeOrder(changes)).rejects.toThrow(new RegExp(`400 .*${cause.source}`));
});

test.each(['2099-01-08 10:00:00+08:00', '2099-01-08T10:00:00+0800', '2099-01-08 10:00+0800', '2099-01-08T02:00Z'])(
  'the time %s is read like its tidy form',
  async (requestedAt) => {
    expect((await readOrder((await placeOrder({ requestedAt })).id)).requestedAt).toBe('2099-01-08T02:00:00.000Z');
  },
);

test('an order as a spreadsheet or a map service writes it is read like a tidy one', async () => {
  const saved = { patientPhone: Number(PATIENT.patientPhone), lat: `${DOOR.lat}`, lng: ` ${DOOR.lng} ` };
  const ids = new Set();
  for (const reference of ['', '', null, 1001, '1001']) {
    const { id } = await placeOrder({ ...saved, reference });
    expect(await readOrder(id)).toMatchObject({ ...DOOR, patientPhoneMasked: '139****5678' });
    ids.add(id);
  }
  expect(ids.size).toBe(4);
});

test('a consultation needs no address', async () => {
  const { patientName, patientPhone } = PATIENT;
  const order = { itemId: 'consult-text', patientName, patientPhone, requestedAt: inHours(1) };
  const { id } = await operator.ok('POST', '/operator/orders', order);
  expect(await readOrder(id)).toMatchObject({ feeCents: 3000, lat: null, address: '' });
});

test('a reference that is sent again, even at once, places nothing new, and every link works', async () => {
  const placed = await Promise.all([1, 2, 3].map(() => placeOrder({ reference: 'desk-17' })));
  expect(new Set(placed.map(({ id }) => id)).size).toBe(1);
  for (const { id, patientUrl } of placed) {
    const [page, secret] = patientUrl.split('#');
    expect(page).toBe(`${server.url}/patient`);
    expect((await new Client(server.url, secret).ok('GET', '/patient/order')).orderId).toBe(id);
  }
});

test("a reference that comes again for another patient gets no link to the first one's chat", async () => {
  await placeOrder({ reference: 'desk-18' });
  await expect(placeOrder({ reference: 'desk-18', patientPhone: '13700001111' })).rejects.toThrow(/409 .*id_reused/);
});

test('a placed order keeps its fee, duration and checklist when the catalogue changes', async () => {
  const { id } = await placeOrder();
  const before = await readOrder(id);
  const items = CATALOGUE.items.map((item) => ({ ...item, basePriceCents: 1, durationMin: 5 }));
  await operator.ok('PUT', '/operator/catalogue', { items, templates: [{ id: 'basic', fields: [] }] });
  expect(await readOrder(id)).toEqual(before);
  expect(await readOrder((await placeOrder()).id)).toMatchObject({ feeCents: 1, durationMin: 5, checklist: [] });
  await operator.ok('PUT', '/operator/catalogue', CATALOGUE);
});

test("nothing of the patient reaches a nurse or the log before acceptance, and the patient's number never does", async () => {
  const DETAILS = /MARK-|31\.2187|121\.4619/;
  const NUMBER = /139\D{0,3}8765\D{0,3}4321|８７６５/;
  const [nurse, bystander] = [await addNurse(), await addNurse()];
  const [nurseHears, bystanderHears] = [await nurse.listen(), await bystander.listen()];
  const { id } = await placeOrder({
    patientName: 'MARK-name 13987654321',
    patientPhone: '13987654321',
    address: 'MARK-address, tel +86 139-8765-4321',
    notes: 'MARK-notes １３９ ８７６５ ４３２１',
    reference: 'MARK-reference 13987654321',
    lat: 31.218765,
    lng: 121.461987,
  });

  async function allThatIsSeenBy(client, { heard }) {
    const paths = server.routes.filter(({ method, access }) => method === 'GET' && access === 'nurse');
    const replies = await Promise.all(paths.map(({ url }) => client.send('GET', url.slice(4).replace(':id', id))));
    return JSON.stringify([heard, replies.map(({ body }) => body), (await client.step(id, 'start')).body]);
  }

  await nurseHears.next('order:matched', (brief) => brief.id === id);
  const before = await allThatIsSeenBy(nurse, nurseHears);
  expect(before).toContain('Huangpu');
  for (const secret of [DETAILS, NUMBER]) expect(before).not.toMatch(secret);

  await nurse.drive(id, 'en_route');
  await nurse.step(id, 'arrive', {}, { lat: 31.218765, lng: 121.461987 });
  await operator.ok('POST', `/operator/orders/${id}/cancel`, { reason: 'Called off from 139 8765 4321' });
  const after = await allThatIsSeenBy(nurse, nurseHears);
  for (const shown of ['MARK-name', 'MARK-address', 'MARK-notes', '139****4321']) expect(after).toContain(shown);
  expect(after).not.toMatch(NUMBER);

  const others = (await allThatIsSeenBy(bystander, bystanderHears)) + server.logLines.join('');
  expect(others).toContain('request served');
  for (const secret of [DETAILS, NUMBER]) expect(others).not.toMatch(secret);
});
