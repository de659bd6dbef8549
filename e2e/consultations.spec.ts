import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, expectAccessibleAtAllSizes, PATIENT, test } from './support';
import { BLANK_PATH, loadAndJoin } from './support/joining';

const TEXT_CONSULTATION = { itemId: 'consult-text' };
const MARKUP = '<img src=x onerror="document.title=1"><b>bold</b> &amp;';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
}

async function choosePicture(page: Page, opener: string, content?: Buffer) {
  const jpeg = sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'teal' } }).jpeg();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, opener).click()]);
  await chooser.setFiles({ name: 'wound.jpg', mimeType: 'image/jpeg', buffer: content ?? (await jpeg.toBuffer()) });
}

test('Text consultation', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.placeOrder(TEXT_CONSULTATION);
  const { page: patient } = await openApp({ path: patientUrl });
  await expect(patient.getByText('No nurse has taken your order yet')).toBeVisible();

  const { page } = await openApp({ nurse, path: '/consultations' });
  await expect(page.getByText('No consultations waiting')).toBeVisible();
  await nurse.call('POST', `/orders/${id}/accept`, {});
  await button(page, new RegExp(PATIENT.patientName)).click();
  await expect(page.getByText(PATIENT.notes)).toBeVisible();
  await button(page, 'Open chat').click();

  await write(page, 'How does the wound look today?');
  await button(page, 'Add a picture').click();
  await choosePicture(page, 'Choose from library');
  await expect(patient.getByText('How does the wound look today?')).toBeVisible();
  await expect(patient.getByRole('img', { name: 'Photo in the chat' })).toHaveJSProperty('naturalWidth', 1600);

  await write(patient, 'A little red. Ring me on 139 1234 5678');
  await choosePicture(patient, 'Photo');
  await expect(page.getByText('A little red.')).toBeVisible();
  await expect(page.getByText('A little red.')).not.toContainText('1234');
  await expect(page.getByRole('button', { name: 'Picture in the chat' })).toHaveCount(2);

  await button(page, 'Back').click();
  await button(page, 'Close consultation').click();
  await page.getByRole('textbox', { name: 'Summary' }).fill('Mild redness. Keep it dry.');
  await button(page, 'Close with this summary').click();
  await expect(button(page, 'View record')).toBeVisible();
  expect(await nurse.call('GET', '/earnings')).toMatchObject({ totalCents: 3000 });
  await expect(patient.getByText('This order has ended.')).toBeVisible();
  await expect(patient.getByRole('textbox')).toBeHidden();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await button(page, new RegExp(PATIENT.patientName)).click();
  await button(page, 'View record').click();
  for (const text of ['Mild redness. Keep it dry.', 'How does the wound look today?', 'A little red.']) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'Picture in the chat' })).toHaveCount(2);
});

test('a message shows once when the socket drops just after it is sent', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const { page } = await openApp({ nurse, path: `/chat/${id}` });
  let sends = 0;
  await page.routeWebSocket(/socket\.io/, (app) => {
    const server = app.connectToServer();
    app.onMessage((frame) => {
      if (String(frame).includes('message:send')) sends += 1;
      server.send(frame);
    });
    // The server has stored the first try by the time it says anything, and none of that gets through.
    server.onMessage((frame) => (sends === 1 && String(frame).includes('On my way') ? app.close() : app.send(frame)));
  });
  await page.reload();

  await write(page, 'On my way');
  await expect.poll(() => sends).toBe(2);
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await expect(page.getByText('On my way')).toHaveCount(1);
  expect(await nurse.call('GET', `/orders/${id}/messages`)).toMatchObject({ items: [{ text: 'On my way' }] });
});

test('offline, her words and pictures outlast a restart, and both sides catch up afterwards', async ({
  backend,
  openApp,
}) => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.orderAfter('accept', nurse, TEXT_CONSULTATION);
  const { page: patient, network: patientNetwork } = await openApp({ path: patientUrl });
  const { page, network } = await openApp({ nurse, path: `/consultation/${id}` });
  await button(page, 'Open chat').click();
  await write(patient, 'Hello');
  await expect(page.getByText('Hello')).toBeVisible();
  await expect.poll(() => nurse.call('GET', '/messages/unread')).toMatchObject({ items: [] });

  network.cut();
  await write(patient, 'The gate code is 42');
  await expect(patient.getByText('Sending…')).toHaveCount(0);
  patientNetwork.cut();
  await expect(patient.getByText('No connection.')).toBeVisible();
  await write(page, 'Ten minutes late');
  await button(page, 'Add a picture').click();
  await choosePicture(page, 'Choose from library');
  await expect(page.getByText('Sending…')).toHaveCount(2);
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thou');
  // Coming back reads the text from the store, so from here on it is known to be saved.
  await button(page, 'Back').click();
  await button(page, /^Open chat/).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thou');
  await page.reload();
  await expect(page.getByText('Offline. Showing the last copy.')).toBeVisible();
  await expect(page.getByText('Hello')).toBeVisible();
  await expect(page.getByText('Sending…')).toHaveCount(2);
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thou');

  network.restore();
  await expect(page.getByText('The gate code is 42')).toBeVisible();
  await expect(page.getByText('Sending…')).toHaveCount(0);
  patientNetwork.restore();
  await expect(patient.getByText('Ten minutes late')).toHaveCount(1);
  await expect(patient.getByRole('img', { name: 'Photo in the chat' })).toHaveJSProperty('naturalWidth', 1600);

  await choosePicture(patient, 'Photo', Buffer.from('not a picture'));
  await expect(patient.getByText('this file is not a JPEG or PNG photo')).toBeVisible();
});

test("markup in a name, note or message is text, in the app and on the patient's page", async ({
  backend,
  openApp,
}) => {
  const marked = (label: string) => `${label}<img src=x><b>b</b>&amp;`;
  const nurse = await backend.readyNurse({ name: marked('Nurse') });
  const order = { ...TEXT_CONSULTATION, patientName: marked('Patient'), notes: marked('Note') };
  const { id, patientUrl } = await backend.orderAfter('accept', nurse, order);
  const { page: patient, network } = await openApp({ path: patientUrl });
  const { page } = await openApp({ nurse, path: `/consultation/${id}` });
  for (const label of ['Patient', 'Note']) await expect(page.getByText(marked(label))).toBeVisible();
  await expect(patient.getByText(marked('Nurse'))).toBeVisible();

  await button(page, 'Open chat').click();
  await write(page, marked('Advice'));
  await write(patient, marked('Question'));
  for (const side of [page, patient]) {
    for (const label of ['Advice', 'Question']) await expect(side.getByText(marked(label))).toBeVisible();
    await expect(side.locator('b, img[src=x]')).toHaveCount(0);
  }

  // Words that the order's end overtakes stay on the page too, marked as not sent.
  network.cut();
  await write(patient, marked('Late'));
  await backend.cancelOrder(id);
  network.restore();
  await expect(patient.getByText('Not sent: the order has ended.')).toBeVisible();
  await expect(patient.getByText(marked('Late'))).toBeVisible();
});

test('a failed close keeps the summary, and a lost reply earns once', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse, TEXT_CONSULTATION);
  await nurse.call('POST', `/consultations/${id}/start`, {});
  const { page, network } = await openApp({ nurse, path: `/consultation/${id}` });

  await button(page, 'Close consultation').click();
  await button(page, 'Close with this summary').click();
  await expect(page.getByText('Write a summary to close the consultation.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Summary' }).fill(MARKUP);
  network.failNext(/close/, 500);
  await button(page, 'Close with this summary').click();
  await expect(page.getByText('The server has a problem.')).toBeVisible();
  await expectAccessibleAtAllSizes(page);

  await page.reload();
  await button(page, 'Close consultation').click();
  await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue(MARKUP);
  network.failNext(/close/, 'drop-reply');
  await button(page, 'Close with this summary').click();
  await expect(button(page, 'View record')).toBeVisible();
  await expect(page.getByText(MARKUP)).toBeVisible();
  expect(await nurse.call('GET', '/earnings')).toMatchObject({ totalCents: 3000 });
});

test('a new message is announced and counted, and a waiting consultation can be cancelled', async ({
  backend,
  openApp,
}) => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.orderAfter('accept', nurse, TEXT_CONSULTATION);
  const { page } = await openApp({ nurse, path: BLANK_PATH });
  await loadAndJoin(page, '/consultations');
  const { page: patient } = await openApp({ path: patientUrl });

  await write(patient, 'Are you there?');
  await expect(page.getByText('New message from a patient')).toBeVisible();
  await expect(page.getByText('1 new message')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Consultations · 1 new message' })).toBeVisible();
  await expect(page.getByText('Are you there?')).toHaveCount(0);

  await button(page, new RegExp(PATIENT.patientName)).click();
  await button(page, 'Cancel consultation').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Outside my field');
  await button(page, 'Cancel with this reason').click();
  await expect(patient.getByText('This order has ended.')).toBeVisible();
  expect(await nurse.call('GET', `/orders/${id}`)).toMatchObject({ cancelReason: 'Outside my field' });
  await patient.reload();
  await expect(patient.getByText('This link no longer works')).toBeVisible();
});

test('in Chinese, each screen is accessible at every size', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const patientName = '示例患者欧阳（由女儿代为咨询）';
  const { patientUrl } = await backend.orderAfter('accept', nurse, { ...TEXT_CONSULTATION, patientName });
  const { page: patient } = await openApp({ path: patientUrl, locale: 'zh-CN' });
  await patient.getByRole('textbox', { name: '消息' }).fill(`伤口有点红 ${'w'.repeat(80)}`);
  await button(patient, '发送').click();

  const { page } = await openApp({ nurse, path: '/consultations', locale: 'zh-CN' });
  await expect(page.getByText('1 条新消息')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await button(page, /示例患者欧阳/).click();
  await expect(button(page, '取消咨询')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await button(page, /打开聊天/).click();
  await expect(page.getByText('伤口有点红')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await expectAccessibleAtAllSizes(patient);

  await button(patient, 'English').click();
  await expect(button(patient, 'Send')).toBeVisible();
  await expectAccessibleAtAllSizes(patient);
});
