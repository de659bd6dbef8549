import type { ServiceRecord } from '@home-nursing/domain';

import { ANSWERS, DOOR, expect, test } from './support';
import { addPhotos, fillChecklist, jpegFile, tapButton } from './support/visitActions';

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
