import { CONVERSATION_LIMITS, LIMITS } from '@home-nursing/domain';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { inHours, makeJpeg, makeSignature, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(server.close);
const jpeg = await makeJpeg();

async function visitIn(state = 'in_service') {
  const [nurse, { id }] = [await server.addNurse(), await server.placeOrder()];
  await nurse.drive(id, state);
  return {
    nurse,
    id,
    upload: async (...rest) => (await nurse.upload(id, ...rest)).body,
    stored: async () => (await nurse.ok('GET', `/records/${id}`)).attachments,
  };
}

test('a sideways 4032×3024 photo with GPS tags is stored upright at 1200×1600, without tags', async () => {
  const leftHalf = { input: await makeJpeg(2016, 3024, 'white'), left: 0, top: 0 };
  const tagged = await sharp(await makeJpeg(4032, 3024, 'black'))
    .composite([leftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 13/1 0/1' } })
    .toBuffer();
  expect(await sharp(tagged).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const { nurse, upload } = await visitIn();
  const image = sharp(await nurse.ok('GET', `/attachments/${(await upload('photo', tagged)).id}`));
  const { width, height, exif, orientation } = await image.metadata();
  expect([width, height, exif, orientation]).toEqual([1200, 1600, undefined, undefined]);
  const shades = await image.greyscale().raw().toBuffer();
  expect([shades[1199] > 200, shades.at(-1200) < 50]).toEqual([true, true]);
  expect(await upload('photo', jpeg)).toMatchObject({ width: 64, height: 48 });
});

test('twelve photos at once leave nine, and removing one makes room', async () => {
  const { nurse, upload, stored } = await visitIn();
  const replies = await Promise.all(Array.from({ length: 12 }, () => upload('photo', jpeg)));
  expect(replies.filter(({ code }) => code === 'too_many_photos')).toHaveLength(3);
  await nurse.ok('DELETE', `/attachments/${(await stored())[0].id}`);
  expect((await upload('photo', jpeg)).uploaded).toBe(true);
  expect(await stored()).toHaveLength(9);
});

test("a removal can be repeated, and the upload's replay doesn't bring the photo back", async () => {
  const { nurse, upload, stored } = await visitIn();
  const fields = { id: 'photo-1', at: inHours(0) };
  const first = await upload('photo', jpeg, fields);
  expect((await upload('photo', await makeJpeg(64, 48, 'red'), fields)).code).toBe('id_reused');
  for (let sent = 0; sent < 2; sent++) await nurse.ok('DELETE', '/attachments/photo-1');
  expect(await upload('photo', jpeg, fields)).toEqual(first);
  expect(await stored()).toEqual([]);
  expect((await nurse.send('GET', '/attachments/photo-1')).status).toBe(404);
});

test('photos are fixed by completion, and the operator can fetch them', async () => {
  const { nurse, id, upload } = await visitIn();
  const photo = await upload('photo', jpeg);
  await nurse.step(id, 'checklist');
  const signatureId = await nurse.sign(id);
  expect((await nurse.send('DELETE', `/attachments/${signatureId}`)).status).toBe(409);
  await nurse.step(id, 'complete', { signatureId });
  expect((await nurse.send('DELETE', `/attachments/${photo.id}`)).body.code).toBe('out_of_order');
  for (const kind of ['photo', 'chat_image']) expect((await upload(kind, jpeg)).code).toBe('out_of_order');
  const [{ remoteUrl }] = (await server.operator.ok('GET', `/operator/orders/${id}`)).attachments;
  expect(await server.operator.ok('GET', remoteUrl.slice(4))).toEqual(
    await nurse.ok('GET', `/attachments/${photo.id}`),
  );
});

test("what isn't a sound JPEG or PNG, or is too large, is refused, and the other photos stay", async () => {
  const { upload, stored } = await visitIn();
  await upload('photo', jpeg);
  const cutShort = (await makeJpeg(800, 600)).subarray(0, 900);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [Buffer.from('text'), Buffer.alloc(0), cutShort, svg]) {
    expect((await upload('photo', file)).code).toBe('bad_image');
  }
  const huge = Buffer.concat([jpeg, Buffer.alloc(LIMITS.uploadBytes)]);
  expect(await upload('photo', huge)).toEqual({ code: 'too_large', message: 'The file is over 20 MB.' });
  expect(await stored()).toHaveLength(1);
});

test('a blank pad or a dot is no signature', async () => {
  const { upload } = await visitIn();
  for (const pad of [makeSignature(''), makeSignature('M300 150 l1 1'), makeJpeg(600, 300, 'black')]) {
    expect((await upload('signature', await pad)).code).toBe('blank_signature');
  }
});

test('chat images have a limit of their own', async () => {
  const { upload } = await visitIn('accepted');
  for (let sent = 0; sent < CONVERSATION_LIMITS.imagesPerOrder; sent++) {
    expect((await upload('chat_image', jpeg)).uploaded).toBe(true);
  }
  expect((await upload('chat_image', jpeg)).code).toBe('too_many_photos');
});

test("past an order's hourly limit, images and evidence wait, while steps, emergencies and other orders go on", async () => {
  const { nurse, id, upload } = await visitIn();
  const report = (client, incident) => client.send('POST', `/orders/${id}/incidents`, { at: inHours(0), ...incident });
  const evidence = (index) => ({ id: `evidence-${index}`, kind: 'refused_upload', items: [index] });
  const other = await visitIn();
  expect((await report(other.nurse, evidence(0))).status).toBe(404);
  for (let sent = 0; sent < LIMITS.uploadsPerOrderPerHour; sent++) {
    expect((await report(nurse, evidence(sent))).status).toBe(200);
  }

  expect((await report(nurse, evidence('late'))).status).toBe(429);
  expect(await upload('photo', jpeg)).toMatchObject({
    code: 'too_many_requests',
    retryAfterSeconds: expect.any(Number),
  });
  expect((await report(nurse, { id: 'call', kind: 'emergency_call', note: '120' })).status).toBe(200);
  expect((await nurse.step(id, 'checklist', { answers: {} })).status).toBe(200);
  expect((await other.upload('photo', jpeg)).uploaded).toBe(true);
});
