import { randomUUID } from 'node:crypto';

import type { EarningsPage } from '@home-nursing/domain';

import { DOOR, expect, expectAccessible, expectAccessibleAtAllSizes, inHours, PATIENT, test } from './support';
import { uploadPicture } from './support/backend';
import { runOperator } from './support/operatorCommand';
import { ANSWERS } from './support/samples';

const MARKUP = '<b>Indoors</b>, weak signal';

test('Earnings total', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { page } = await openApp({ nurse, path: '/earnings' });
  const total = page.getByTestId('earnings-total');
  await expect(total).toHaveText('¥0.00');
  await expect(page.getByText('No earnings yet')).toBeVisible();

  for (const feeCents of [10_000, 5000, 3000]) await backend.orderAfter('complete', nurse, { feeCents });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(total).toHaveText('¥180.00');

  const { items } = await nurse.call<EarningsPage>('GET', '/earnings');
  const earningOf = (cents: number) => items.find(({ amountCents }) => amountCents === cents).id;
  await runOperator(backend.server, 'settle', earningOf(10_000));
  await runOperator(backend.server, 'reverse', earningOf(3000));
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(total).toHaveText('¥150.00');
  for (const name of [/Settled.*¥100\.00/, /Pending.*¥50\.00/, /Reversed.*¥30\.00/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expectAccessibleAtAllSizes(page);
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
  await page.getByRole('radio', { name: 'Home visit' }).click();
  await button('Show records').click();
  await expect(button(/Text consultation/)).toHaveCount(0);

  await button(/Wound dressing.*Completed/).click();
  for (const text of [PATIENT.notes, MARKUP, '36.5', '120/80', signer.name]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  for (const name of ['Visit photo 1', 'Signature']) {
    await expect(button(name).locator('img')).toHaveJSProperty('naturalWidth', 600);
  }
  await expectAccessibleAtAllSizes(page);

  await button('Visit photo 1').click();
  const enlarged = page.getByRole('dialog').getByRole('img', { name: 'Visit photo 1' });
  await expectAccessibleAtAllSizes(page);
  await button('Zoom in').click();
  await expect.poll(() => enlarged.boundingBox()).toMatchObject({ x: -195, width: 780 });
  await page.mouse.move(20, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => enlarged.boundingBox()).toMatchObject({ x: 0 });
});

test('a cancelled order shows what the operator paid for it, and not its fee', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('start', nurse);
  await backend.cancelOrder(id);
  await backend.operator('POST', `/operator/orders/${id}/pay`, { amountCents: 8000 });
  const { page } = await openApp({ nurse, path: `/record/${id}` });
  await expect(page.getByText('¥80.00 · Pending')).toBeVisible();
  await expect(page.getByText('¥150.00')).toHaveCount(0);
});
