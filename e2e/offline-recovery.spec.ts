import type { ServiceRecord } from '@home-nursing/domain';
import type { Page } from '@playwright/test';

import { DOOR, expect, expectAccessibleAtAllSizes, expectSoundLayoutAtAllSizes, HOME, PATIENT, test } from './support';
import type { Backend, TestNurse } from './support/backend';
import { tapButton } from './support/visitActions';

const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true }).first();
const recordOf = (backend: Backend, id: string) => backend.operator<ServiceRecord>('GET', `/operator/orders/${id}`);
const stepsOf = async (backend: Backend, id: string) => (await recordOf(backend, id)).steps.map(({ step }) => step);

test('a refused Arrive shows its reason, and with a note the rest follows', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('depart', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: DOOR });
  // The server measures from another place than the phone did.
  await page.route('**/steps', (route) => route.continue({ postData: { ...route.request().postDataJSON(), ...HOME } }));
  await tapButton(page, 'Arrive');
  await tapButton(page, 'Start service');
  await tapButton(page, 'Review');
  await expect(text(page, /The server puts you \d+ m from the address/)).toBeVisible();
  await expectAccessibleAtAllSizes(page);

  await tapButton(page, 'Add a note');
  await tapButton(page, 'Send with this note');
  await expect(text(page, 'Write a note')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note for the operator' }).fill('At the door, weak signal');
  await tapButton(page, 'Send with this note');
  await expect(text(page, 'Everything is uploaded')).toBeVisible();
  expect((await recordOf(backend, id)).steps.slice(2)).toMatchObject([
    { step: 'arrive', payload: { overrideNote: 'At the door, weak signal' } },
    { step: 'start' },
  ]);
});

test("a new phone carries on, and the old one's steps go to the operator as evidence", async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('depart', nurse);
  const old = await openApp({ nurse, path: `/visit/${id}`, position: DOOR, locale: 'zh-CN' });
  await expect(text(old.page, PATIENT.address)).toBeVisible();
  old.network.cut();
  await tapButton(old.page, '到达');
  await tapButton(old.page, '开始服务');

  const { page } = await openApp({ nurse, position: DOOR });
  await page.getByRole('button', { name: /Back to the visit under way/ }).click();
  await tapButton(page, 'Arrive');
  await expect.poll(() => stepsOf(backend, id)).toContain('arrive');

  old.network.restore();
  await expect(text(old.page, '服务器拒绝了 1 项')).toBeVisible();
  await tapButton(old.page, '查看');
  await expect(text(old.page, '另一部手机')).toBeVisible();
  await expectSoundLayoutAtAllSizes(old.page);
  await tapButton(old.page, '全部交给平台');
  await tapButton(old.page, '全部发送');
  await expect(text(old.page, '已全部上传')).toBeVisible();
  expect((await recordOf(backend, id)).incidents).toMatchObject([
    { kind: 'refused_upload', items: [{ input: { step: 'arrive' } }, { input: { step: 'start' } }] },
  ]);
});

/** The server sends one number a code only once a minute, so her first sign-in is handed out again. */
async function signInAgain(page: Page, { phone, token, call }: TestNurse): Promise<void> {
  const json = { token, isNew: false, nurse: await call('GET', '/me') };
  await page.route(/auth\/(code|verify)/, (route) =>
    route.fulfill({ json, headers: { 'x-request-id': route.request().headers()['x-request-id'] } }),
  );
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await tapButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill('123456');
  await tapButton(page, 'Sign in');
}

test('her queue outlasts a sign-out, another nurse and a 401, and uploads for her alone', async ({
  backend,
  openApp,
}) => {
  const [nurse, other] = [await backend.readyNurse(), await backend.readyNurse()];
  const { id } = await backend.orderAfter('accept', nurse);
  const { page, network } = await openApp({ nurse, path: `/visit/${id}` });
  const signOut = page.getByRole('dialog').getByRole('button', { name: 'Sign out' });
  await expect(text(page, PATIENT.address)).toBeVisible();
  network.cut();
  await tapButton(page, 'Confirmed');
  await tapButton(page, 'Back');
  await page.getByRole('button', { name: 'Saved on this phone, 1 item to upload' }).click();
  await tapButton(page, 'Retry now');
  await expect(text(page, 'Still no answer from the server.')).toBeVisible();
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Me' }).click();
  await tapButton(page, 'Sign out');
  await expect(text(page, '1 item has not been sent.')).toBeVisible();
  await signOut.click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  network.restore();
  network.requests.length = 0;
  await signInAgain(page, other);
  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(text(page, 'No visits planned')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/to upload|Sample Patient/);
  await page.getByRole('tab', { name: 'Me' }).click();
  await tapButton(page, 'Sign out');
  await expect(text(page, 'Your orders and records stay on the server.')).toBeVisible();
  await signOut.click();
  expect(network.requests.filter((request) => request.includes(id))).toEqual([]);

  network.failNext(/steps/, 401);
  await signInAgain(page, nurse);
  await expect.poll(() => network.requests).toContain(`POST /api/orders/${id}/steps`);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await stepsOf(backend, id)).toEqual([]);
  await signInAgain(page, nurse);
  await expect.poll(() => stepsOf(backend, id)).toEqual(['contact']);
});

test('a second browser tab says that the first holds the store, and works once that is closed', async ({
  backend,
  openApp,
}) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const { page, network } = await openApp({ nurse, path: `/visit/${id}` });
  await expect(text(page, PATIENT.address)).toBeVisible();
  network.cut();
  await tapButton(page, 'Confirmed');
  await expect(text(page, '1 item to upload')).toBeVisible();

  const second = await page.context().newPage();
  await second.goto(`/visit/${id}`);
  await expect(text(second, 'The app is open in another tab')).toBeVisible();
  await page.close();
  await tapButton(second, 'Retry');
  await expect(text(second, '1 item to upload')).toBeVisible();
});

test("a browser's first start that was cut short still opens the store", async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const { page } = await openApp({ nurse, path: '/api/health' });
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('the-only-file', { create: true });
  });
  await page.goto(`/visit/${id}`);
  await expect(text(page, PATIENT.address)).toBeVisible();
});
