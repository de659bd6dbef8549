import { convertPosition, type ServiceRecord } from '@home-nursing/domain';

import { ANSWERS, DOOR, expect, PATIENT, test } from './support';
import { addPhotos, drawSignature, fillChecklist, jpegFile, tapButton } from './support/visitActions';

test('an order goes from the hall to a pending earning', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { page, moveTo } = await openApp({ nurse });
  await expect(page.getByText('No matching orders')).toBeVisible();

  const { lat, lng } = convertPosition(DOOR, 'wgs84', 'gcj02');
  const { id } = await backend.placeOrder({ lat, lng, coordSystem: 'gcj02' });
  const readRecord = () => nurse.call<ServiceRecord>('GET', `/records/${id}`);
  await page.getByTestId(`order-${id}`).click();
  await expect(page.getByRole('button', { name: 'Accept', exact: true })).toBeVisible();
  await expect(page.getByText(PATIENT.address)).toHaveCount(0);
  await tapButton(page, 'Accept');
  await expect(page.getByText(PATIENT.address)).toBeVisible();

  // Counts every press of a button, wherever it comes from. Answers and the pen's stroke aren't buttons.
  const taps = await page.evaluateHandle(() => {
    const pressed: Element[] = [];
    const note = ({ target }: Event) => {
      const button = (target as Element).closest('[role=button]');
      if (button) pressed.push(button);
    };
    document.addEventListener('pointerup', note, true);
    return pressed;
  });

  await tapButton(page, 'Confirmed');
  await tapButton(page, 'Depart');
  await moveTo(DOOR);
  await tapButton(page, 'Arrive');
  await tapButton(page, 'Start service');
  await fillChecklist(page);
  await addPhotos(page, [await jpegFile()], 'Take photo');
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await tapButton(page, 'Get signature');

  await drawSignature(page);
  await tapButton(page, 'Complete');
  await expect(page.getByText('Visit completed').first()).toBeVisible();
  const tapCount = await taps.evaluate(({ length }) => length);
  expect(tapCount).toBeGreaterThan(5);
  expect(tapCount).toBeLessThanOrEqual(10);

  await expect.poll(readRecord).toMatchObject({
    order: { state: 'completed', progress: { answers: ANSWERS } },
    steps: ['contact', 'depart', 'arrive', 'start', 'checklist', 'complete'].map((step) => ({ step })),
    attachments: [{ kind: 'photo', width: 1600, height: 1200 }, { kind: 'signature' }],
    earning: { state: 'pending', amountCents: 15_000 },
  });
  const record = await readRecord();
  expect(record.flags).not.toContain('arrive_override');

  await tapButton(page, 'Back to my visits');
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByTestId('earnings-total')).toContainText('¥150.00');
  await expect(page.getByText('Pending', { exact: true }).filter({ visible: true })).toBeVisible();

  await backend.server.restart();
  const otherPhone = await openApp({ nurse, path: '/earnings' });
  await expect(otherPhone.page.getByTestId('earnings-total')).toContainText('¥150.00');
  expect(await readRecord()).toMatchObject({ steps: record.steps, attachments: record.attachments });
});
