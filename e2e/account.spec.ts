import { chinaClock, chinaInstant, DAY_MS, type Availability, type Nurse } from '@home-nursing/domain';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, expectAccessibleAtAllSizes, HOME, test } from './support';
import { runOperator } from './support/operatorCommand';

/** What a small phone's keyboard leaves of the screen. */
const ABOVE_KEYBOARD = { width: 320, height: 300 };

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function askForCode(page: Page, phone: string) {
  await field(page, 'Phone number').fill(phone);
  await press(page, 'Send code');
  await expect(page.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
}

test('a new nurse signs up, is verified, chooses offerings and hours, and receives a first order', async ({
  backend,
  openApp,
}) => {
  const phone = backend.newPhone();
  const { page } = await openApp();
  await askForCode(page, `+86 ${phone.slice(0, 3)}-${phone.slice(3)}`);
  await expectAccessibleAtAllSizes(page);
  await field(page, 'Code').fill(backend.codeFor(phone));
  const verifying = page.waitForResponse(/auth\/verify/);
  await press(page, 'Sign in');
  const { token, nurse } = await (await verifying).json();
  const call = backend.callAs(token);

  await expect(heading(page, 'Profile setup')).toBeVisible();
  // A restart before the profile is saved comes back to it.
  await page.goto('/');
  await press(page, 'Save and choose services');
  await expect(page.getByText('Enter your licence number.')).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Name').fill('Sample <b>Nurse</b>');
  await field(page, 'Licence number').fill(`L${phone}`);
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  const buffer = await sharp({ create: { width: 90, height: 90, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await choosing).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Your photo' }).first()).toBeVisible();
  await press(page, '1 km more');
  await press(page, 'Use my current position');
  await expect(page.getByText('Position found.')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await press(page, 'Save and choose services');

  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await press(page, 'Back');
  await expect(field(page, 'Licence number')).toHaveValue(`L${phone}`);
  await press(page, 'Save and choose services');
  await expect(page.getByText('Choose at least one, or no orders will come.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Wound dressing' }).click();
  await expectAccessibleAtAllSizes(page);
  await press(page, 'Save and set hours');

  await press(page, 'Set Mon–Fri 09:00–17:00');
  await expect(page.getByText('09:00–17:00', { exact: true })).toHaveCount(5);
  await press(page, /^Mon/);
  await page.getByRole('checkbox', { name: '17:00' }).click();
  await expectAccessibleAtAllSizes(page);
  await press(page, 'Copy to every day');
  await press(page, 'Add a closed date');
  await press(page, 'Close this date');
  await expect(page.getByRole('switch', { name: 'Accepting now' })).toBeChecked();
  await expectAccessibleAtAllSizes(page);
  await press(page, 'Save and see orders');
  await expect(page).toHaveURL(/:\d+\/$/);

  expect(await call<Nurse>('GET', '/me')).toMatchObject({ radiusKm: nurse.radiusKm + 1, homeLat: HOME.lat });
  const { slots, exceptions } = await call<Availability>('GET', '/me/availability');
  expect(slots.map(({ startMin, endMin }) => [startMin, endMin])).toEqual(Array(7).fill([540, 1050]));
  expect(exceptions).toHaveLength(1);

  await runOperator(backend.server, 'verify', phone);
  await backend.placeOrder({ requestedAt: chinaInstant(chinaClock(Date.now() + 2 * DAY_MS).date, 600).toISOString() });
  await expect(page.getByRole('button', { name: /Wound dressing/ }).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(page.getByText('Sample <b>Nurse</b>')).toBeVisible();
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await runOperator(backend.server, 'reject', phone);
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
});

test('sign-in explains a bad number, no signal and a wrong code, and a code outlasts a restart', async ({
  backend,
  openApp,
}) => {
  const phone = backend.newPhone();
  const { page, network } = await openApp({ viewport: ABOVE_KEYBOARD });
  await field(page, 'Phone number').fill('12');
  await press(page, 'Send code');
  await expect(page.getByText('Enter a valid phone number')).toBeVisible();

  network.cut();
  await field(page, 'Phone number').fill(phone);
  await press(page, 'Send code');
  await expect(page.getByText("Can't reach the server.")).toBeVisible();
  network.restore();

  await askForCode(page, phone);
  await page.reload();
  await askForCode(page, phone);
  await expect(field(page, 'Code')).toBeFocused();
  await expect(field(page, 'Code')).toBeInViewport();
  const code = backend.codeFor(phone);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await press(page, 'Sign in');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await field(page, 'Code').fill(code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]));
  await press(page, 'Sign in');
  await expect(heading(page, 'Profile setup')).toBeVisible();
  await field(page, 'Licence number').focus();
  await expect(field(page, 'Licence number')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Save/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('a sign-in that has expired says so in Chinese, and offers her number', async ({ backend, openApp }) => {
  const phone = backend.newPhone();
  const { page, network } = await openApp({ locale: 'zh-CN' });
  await field(page, '手机号').fill(phone);
  await press(page, '发送验证码');
  await expect(field(page, '验证码')).toBeVisible();
  await field(page, '验证码').fill(backend.codeFor(phone));
  await press(page, '登录');
  await field(page, '姓名').fill('示例护士');
  await field(page, '执业证书编号').fill(`L${phone}`);
  network.failNext(/PUT/, 401);
  await press(page, '保存并选择服务');
  await expect(page.getByText('登录已过期')).toBeVisible();
  await expect(field(page, '手机号')).toHaveValue(phone);
  await expectAccessibleAtAllSizes(page);
});

test('a failed save keeps what she typed, and leaving asks first', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { page, network } = await openApp({ nurse, path: '/me' });
  await press(page, /^Profile/);
  await field(page, 'Name').fill('Sample Nurse Wang');
  await network.cut();
  await press(page, 'Save');
  await expect(page.getByText("Can't reach the server.")).toBeVisible();
  // The browser's own Back is held too, so this never arrives.
  page.goBack().catch(() => undefined);
  await press(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Sample Nurse Wang');

  await network.restore();
  await press(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await field(page, 'Name').fill('Never saved');
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(heading(page, 'Me')).toBeVisible();
  expect(await nurse.call('GET', '/me')).toMatchObject({ name: 'Sample Nurse Wang', verification: 'pending' });
});

test('signing out warns of a visit under way, and revokes the token', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  await backend.orderAfter('depart', nurse);
  const { page } = await openApp({ nurse, path: '/visits' });
  await expect(page.getByText('On the way').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(page.getByText('Sample Nurse Li')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await press(page, 'Sign out');
  await expect(page.getByText('A visit is under way.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(field(page, 'Phone number')).toHaveValue('');
  await expect(nurse.call('GET', '/me')).rejects.toThrow('401');
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
});
