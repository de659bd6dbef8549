import type { ServiceRecord } from '@home-nursing/domain';

import { DOOR, expect, expectAccessibleAtAllSizes, test } from './support';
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
  await expectAccessibleAtAllSizes(page);

  await tapButton(page, 'Back');
  await expect
    .poll(() => nurse.call<ServiceRecord>('GET', `/records/${id}`))
    .toMatchObject({
      order: { progress: { answers: { temperature: 39.5 } } },
      flags: expect.arrayContaining(['alarming_vitals']),
    });
});

test('a bad file costs no other photo, and a visit holds nine at most', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('start', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  const photo = await jpegFile(200, 150);

  await addPhotos(page, [photo, { ...photo, buffer: Buffer.from('not a picture') }, photo]);
  await expect(page.getByText("That file isn't a picture.")).toBeVisible();
  await expect(page.getByText('2 of 9')).toBeVisible();
  await addPhotos(page, Array(8).fill(photo));
  await expect(page.getByText('A visit holds at most 9 photos.')).toBeVisible();

  await tapButton(page, 'Photo 2');
  await tapButton(page, 'Remove photo');
  await expect(page.getByText('8 of 9')).toBeVisible();
  const countOnServer = async () => (await nurse.call<ServiceRecord>('GET', `/records/${id}`)).attachments.length;
  await expect(page.getByText('to upload')).toHaveCount(0);
  await expect.poll(countOnServer).toBe(8);
});

test('a relative signs by name, and a dot is no signature', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('checklist', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}/sign`, position: DOOR });

  await drawSignature(page, [[100, 100]]);
  await tapButton(page, 'Complete');
  await expect(page.getByText('That mark is too small.')).toBeVisible();
  await drawSignature(page);
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await tapButton(page, 'Complete');
  await expect(page.getByText("Enter the signer's name.").first()).toBeVisible();
  await expectAccessibleAtAllSizes(page);

  const signer = { name: 'Sample Relative Wang', relationship: 'Daughter' };
  await page.getByRole('textbox', { name: "Signer's name" }).fill(signer.name);
  await page.getByRole('textbox', { name: 'Relationship to the patient' }).fill(signer.relationship);
  await tapButton(page, 'Complete');
  await expect(page.getByText('Visit completed').first()).toBeVisible();
  await expect
    .poll(async () => (await nurse.call<ServiceRecord>('GET', `/records/${id}`)).steps.at(-1))
    .toMatchObject({ step: 'complete', payload: { signer } });
});
