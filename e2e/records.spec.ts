import { randomUUID } from 'node:crypto';

import type { EarningsPage } from '@home-nursing/domain';

import { DOOR, expect, expectAccessible, inHours, PATIENT, test } from './support';
import { uploadPicture } from './support/backend';
import { ANSWERS } from './support/samples';

const MARKUP = '<b>Indoors</b>, weak signal';

test('Earnings total', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { page, network } = await openApp({ nurse, path: '/earnings' });
  const total = page.getByTestId('earnings-total');
  await expect(total).toHaveText('¥0.00');
  await expect(page.getByText('No earnings yet')).toBeVisible();

  await backend.orderAfter('complete', nurse);
  await backend.orderAfter('complete', nurse, { itemId: 'catheter-care', requestedAt: inHours(4) });
  await backend.orderAfter('complete', nurse, { requestedAt: inHours(6) });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(total).toHaveText('¥500.00');

  const { items } = await nurse.call<EarningsPage>('GET', '/earnings');
  await backend.operator('POST', `/operator/earnings/${items[0]?.id}/reverse`, {});
  await backend.operator('POST', `/operator/earnings/${items[1]?.id}/settle`, {});
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(total).toHaveText('¥350.00');
  for (const name of [/Reversed.*¥150\.00/, /Settled.*¥200\.00/, /Pending.*¥150\.00/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expectAccessible(page);

  network.cut();
  await expect(page.getByRole('alert').filter({ hasText: 'Offline. Showing the last copy.' })).toBeVisible();
  await expect(total).toHaveText('¥350.00');
});

test('records are filtered by month and type, and one shows the whole visit', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('depart', nurse);
  const take = (step: string, payload = {}, place = DOOR) =>
    nurse.call('POST', `/orders/${id}/steps`, { id: randomUUID(), step, at: inHours(0), ...place, payload });
  await take('arrive', { overrideNote: MARKUP }, { ...DOOR, lat: DOOR.lat + 0.01 });
  await take('start');
  await take('checklist', { answers: ANSWERS });
  await uploadPicture(nurse.call, id, 'photo');
  const signer = { name: 'Sample Daughter', relationship: 'Daughter' };
  await take('complete', { signatureId: await uploadPicture(nurse.call, id, 'signature'), signer });
  const consultation = await backend.orderAfter('accept', nurse, { itemId: 'consult-text', requestedAt: inHours(5) });
  await backend.cancelOrder(consultation.id);

  const { page } = await openApp({ nurse, path: '/records' });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await expect(button(/Text consultation.*Cancelled/)).toBeVisible();
  await button(/^Filter/).click();
  await page.getByRole('combobox', { name: 'Month' }).selectOption({ index: 3 });
  await expectAccessible(page);
  await button('Show records').click();
  await button('Clear the filter').click();
  await button(/^Filter/).click();
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Home visit');
  await button('Show records').click();
  await expect(button(/Text consultation/)).toHaveCount(0);

  await button(/Wound dressing.*Completed/).click();
  for (const text of [PATIENT.notes, MARKUP, '36.5', '120/80', signer.name]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  for (const name of ['Visit photo 1', 'Signature']) {
    await expect(page.getByRole('img', { name }).locator('img')).toHaveJSProperty('naturalWidth', 600);
  }
  await expectAccessible(page);
});
