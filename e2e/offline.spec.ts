import type { ServiceRecord } from '@home-nursing/domain';

import { ANSWERS, DOOR, expect, test } from './support';
import { addPhotos, drawSignature, fillChecklist, jpegFile, tapButton } from './support/visitActions';

test('Offline step sync', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('start', nurse);
  const readRecord = () => nurse.call<ServiceRecord>('GET', `/records/${id}`);
  const { page, network } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  const unsynced = page.getByText('Unsynced', { exact: true });
  await expect(page.getByText('0 of 4 required')).toBeVisible();

  network.cut();
  const widths = [300, 400, 500];
  await addPhotos(page, await Promise.all(widths.map((width) => jpegFile(width, 200))));
  await expect(page.getByRole('button', { name: 'Photo 3' })).toBeVisible();
  await fillChecklist(page);
  await tapButton(page, 'Get signature');
  await expect(page.getByText('120/80 mmHg')).toBeVisible();

  // A cold start, still without a connection.
  await page.goto(`/visit/${id}`);
  await expect(page.getByRole('textbox', { name: 'Temperature' })).toHaveValue('36.5');
  await expect(page.getByText('4 items to upload')).toBeVisible();
  await expect.poll(() => unsynced.count()).toBeGreaterThanOrEqual(3);
  expect((await readRecord()).attachments).toEqual([]);

  network.restore();
  await expect.poll(readRecord, { timeout: 60_000 }).toMatchObject({ order: { progress: { answers: ANSWERS } } });
  await expect(unsynced).toHaveCount(0);
  const { steps, attachments } = await readRecord();
  const timeline = [...steps, ...attachments]
    .sort((one, other) => one.sequence - other.sequence)
    .map((entry) => ('step' in entry ? entry.step : entry.width));
  expect(timeline).toEqual(['contact', 'depart', 'arrive', 'start', ...widths, 'checklist']);
});

test('a whole visit is recorded without a connection, with a reload after every step', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const readRecord = () => nurse.call<ServiceRecord>('GET', `/records/${id}`);
  const { page, network } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  const reloadOnceShown = async (button: string) => {
    await expect(page.getByRole('button', { name: button, exact: true })).toBeVisible();
    await page.reload();
  };
  await expect(page.getByRole('button', { name: 'Confirmed', exact: true })).toBeVisible();

  network.cut();
  const buttons = ['Confirmed', 'Depart', 'Arrive', 'Start service', 'Get signature'];
  for (const [index, button] of buttons.slice(0, -1).entries()) {
    await tapButton(page, button);
    await reloadOnceShown(buttons[index + 1]);
  }
  await addPhotos(page, [await jpegFile(400, 300)]);
  await reloadOnceShown('Photo 1');
  await fillChecklist(page);
  await tapButton(page, 'Get signature');
  await reloadOnceShown('Complete');
  await drawSignature(page);
  await tapButton(page, 'Complete');
  await expect(page.getByText(/Completed on this phone/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Completed on this phone/)).toBeVisible();
  expect((await readRecord()).steps).toEqual([]);

  network.restore();
  await expect.poll(readRecord, { timeout: 60_000 }).toMatchObject({
    order: { state: 'completed', progress: { answers: ANSWERS } },
    steps: ['contact', 'depart', 'arrive', 'start', 'checklist', 'complete'].map((step) => ({ step })),
    attachments: [{ kind: 'photo' }, { kind: 'signature' }],
    earning: { state: 'pending' },
  });
});
