import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { formOf, makeJpeg, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const { operator, addNurse } = server;

test.each([
  ['verified', { name: 'Another Name' }, 'pending'],
  ['verified', { licenceNo: 'SAMPLE-0002' }, 'pending'],
  ['verified', { name: ' Sample Nurse Li ', licenceNo: 'ＳＡＭＰＬＥ-0001', radiusKm: 50 }, 'verified'],
  ['verified', {}, 'verified'],
  ['rejected', { licenceNo: 'SAMPLE-0002' }, 'pending'],
  ['pending', { verification: 'verified' }, 'pending'],
])('a %s nurse who saves %j is %s', async (verification, change, expected) => {
  expect((await (await addNurse({ verification })).ok('PUT', '/me', change)).verification).toBe(expected);
});

test.each([
  ['/me', { radiusKm: 0 }, /radiusKm/],
  ['/me', { radiusKm: 51 }, /radiusKm/],
  ['/me', { homeLat: 31.2 }, /homeLng/],
  ['/me', { homeLat: 0, homeLng: 0 }, /homeLat.*missing position/],
  ['/me/offerings', { itemIds: ['unknown'] }, /itemIds.*unknown/],
  ['/me/availability', { slots: [{ weekday: 1, startMin: 600, endMin: 540 }] }, /slots.0.endMin/],
  ['/me/availability', { slots: [], exceptions: [{ date: '2027-02-30', closed: true }] }, /exceptions.0.date/],
])('%s refuses %j, and keeps what was saved', async (path, body, cause) => {
  const nurse = await addNurse();
  const before = await nurse.ok('GET', path);
  expect(await nurse.send('PUT', path, body)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(cause) },
  });
  expect(await nurse.ok('GET', path)).toEqual(before);
});

test('offerings and hours read back as saved', async () => {
  const nurse = await addNurse();
  const hours = {
    slots: [{ weekday: 0, startMin: 540, endMin: 1440 }],
    exceptions: [{ date: '2027-02-06', closed: true }],
  };
  for (const [path, saved] of [
    ['/me/availability', hours],
    ['/me/offerings', { itemIds: ['consult-text'] }],
  ]) {
    expect([await nurse.ok('PUT', path, saved), await nurse.ok('GET', path)]).toEqual([saved, saved]);
  }
});

test('the operator finds her by phone number, sees her photo, and she hears of the verdict', async () => {
  const nurse = await addNurse({ verification: 'pending' });
  const { next } = await nurse.listen();
  const { photoUrl } = await nurse.ok('PUT', '/me/photo', formOf({}, await makeJpeg(2000, 1000)));
  const photo = await nurse.ok('GET', photoUrl.slice(4));
  expect(await sharp(photo).metadata()).toMatchObject({ width: 800, height: 400 });

  const [listed] = await operator.list(`/operator/nurses?verification=pending&phone=${nurse.phone.slice(3)}`);
  expect(await operator.ok('GET', listed.photoUrl.slice(4))).toEqual(photo);
  await operator.ok('PUT', `/operator/nurses/${listed.id}/verification`, { verification: 'verified' });
  await next('nurse:updated');
  expect((await nurse.ok('GET', '/me')).verification).toBe('verified');
});

test('her photo can be changed 30 times in an hour', async () => {
  const [nurse, jpeg] = [await server.addNurse(), await makeJpeg()];
  for (let sent = 0; sent < 30; sent++) await nurse.ok('PUT', '/me/photo', formOf({}, jpeg));
  expect((await nurse.send('PUT', '/me/photo', formOf({}, jpeg))).body.code).toBe('too_many_requests');
});
