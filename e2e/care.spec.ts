import { writeFile } from 'node:fs/promises';

import { LIMITS, type ServiceRecord } from '@home-nursing/domain';
import sharp from 'sharp';

import { DOOR, expect, test } from './support';
import { addPhotos, drawSignature, jpegFile, tapButton } from './support/visitActions';

test('the checklist says what is missing or wrong, and keeps answers when she leaves', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('start', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  const temperature = page.getByRole('textbox', { name: 'Temperature' });

  await temperature.fill('365');
  await page.getByRole('button', { name: 'Take photo' }).scrollIntoViewIfNeeded();
  await tapButton(page, 'Get signature');
  await expect(page.getByText('Still needed: Identity checked; Temperature; Blood pressure and 1 more')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Identity checked' })).toBeInViewport();
  await expect(page.getByText("This can't be real. Enter 25–45 °C.")).toBeVisible();
  await temperature.fill('３９，５');
  await expect(page.getByText('contact a doctor')).toBeVisible();

  await tapButton(page, 'Back');
  await expect
    .poll(() => nurse.call<ServiceRecord>('GET', `/records/${id}`))
    .toMatchObject({
      order: { progress: { answers: { temperature: 39.5 } } },
      flags: expect.arrayContaining(['alarming_vitals']),
    });
});

test('photos are stored upright, a bad file costs no other, and nine is the limit', async ({
  backend,
  openApp,
}, testInfo) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('start', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  const photo = await jpegFile(200, 150);

  const sideways = await sharp({ create: { width: 4032, height: 3024, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const attachments = async () => (await nurse.call<ServiceRecord>('GET', `/records/${id}`)).attachments;

  await addPhotos(page, [{ ...photo, buffer: sideways }, { ...photo, buffer: Buffer.from('not a picture') }, photo]);
  await expect(page.getByText("That file isn't a picture.")).toBeVisible();
  await expect.poll(attachments).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 200, height: 150 },
  ]);
  const tooLarge = testInfo.outputPath('large.jpg');
  await writeFile(tooLarge, Buffer.concat([photo.buffer], LIMITS.uploadBytes + 1));
  await addPhotos(page, [tooLarge]);
  await expect(page.getByText('That picture is over 20 MB.')).toBeVisible();
  await expect(page.getByText('2 of 9')).toBeVisible();
  await addPhotos(page, Array(8).fill(photo));
  await expect(page.getByText('A visit holds at most 9 photos.')).toBeVisible();

  await tapButton(page, 'Photo 2');
  await tapButton(page, 'Remove photo');
  await expect(page.getByText('8 of 9')).toBeVisible();
  await expect(page.getByText('to upload')).toHaveCount(0);
  await expect.poll(attachments).toHaveLength(8);
});

test('Completion requires a signature', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('checklist', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  const readRecord = () => nurse.call<ServiceRecord>('GET', `/records/${id}`);

  await tapButton(page, 'Get signature');
  await tapButton(page, 'Complete');
  await expect(page.getByText('A signature is required.')).toBeVisible();
  await expect(page.getByText('¥').filter({ visible: true })).toHaveCount(0);
  expect(await readRecord()).toMatchObject({ order: { state: 'in_service' }, earning: null });

  await drawSignature(page);
  await tapButton(page, 'Complete');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect(await readRecord()).toMatchObject({
    order: { state: 'completed' },
    earning: { state: 'pending', amountCents: 15_000 },
  });
});

test('a dot is no signature, changed answers need a new one, and a relative signs by name', async ({
  backend,
  openApp,
}) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('checklist', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });

  await tapButton(page, 'Get signature');
  await drawSignature(page, [[100, 100]]);
  await tapButton(page, 'Complete');
  await expect(page.getByText('That mark is too small.')).toBeVisible();
  await drawSignature(page);

  await tapButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Temperature' }).fill('37.2');
  await tapButton(page, 'Get signature');
  await expect(page.getByText('37.2 °C')).toBeVisible();
  await tapButton(page, 'Complete');
  await expect(page.getByText('A signature is required.')).toBeVisible();

  await drawSignature(page);
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await tapButton(page, 'Close');
  await tapButton(page, 'Complete');
  await tapButton(page, 'Continue to sign');
  await expect(page.getByText("Enter the signer's name.")).toBeVisible();

  const signer = { name: 'Sample Relative Wang', relationship: 'Daughter' };
  await page.getByRole('textbox', { name: "Signer's name" }).fill(signer.name);
  await page.getByRole('radio', { name: signer.relationship }).click();
  await tapButton(page, 'Continue to sign');
  await tapButton(page, 'Complete');
  await expect(page.getByText('Visit completed').first()).toBeVisible();
  await expect(page.getByText('Sample Relative Wang · Daughter').filter({ visible: true })).toBeVisible();
  await expect
    .poll(async () => (await nurse.call<ServiceRecord>('GET', `/records/${id}`)).steps.at(-1))
    .toMatchObject({ step: 'complete', payload: { signer } });
});
