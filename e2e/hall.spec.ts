import type { Locator, Page, Route } from '@playwright/test';

import {
  ALL_WEEK,
  chinaTimeIn,
  expect,
  expectAccessibleAtAllSizes,
  expectSoundLayoutAtAllSizes,
  inHours,
  PATIENT,
  test,
} from './support';

const EMPTY = 'No matching orders — check offerings and hours.';
const TAKEN = 'Order already taken';

const card = (page: Page, id: string): Locator => page.getByTestId(`order-${id}`);
const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp): Locator => page.getByText(words).filter({ visible: true }).first();
const accepts = (requests: string[]): string[] => requests.filter((request) => request.endsWith('/accept'));

test('Unverified nurse cannot accept', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse({ verification: 'pending' });
  const { id } = await backend.placeOrder();
  const { page } = await openApp({ nurse, path: `/order/${id}` });
  await expect(text(page, 'awaiting verification')).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();

  await backend.operator('PUT', `/operator/nurses/${nurse.id}/verification`, { verification: 'verified' });
  await expect(button(page, 'Accept')).toBeEnabled();
});

test('Matching respects offerings', async ({ backend, openApp }) => {
  const { id } = await backend.placeOrder();
  const { page } = await openApp({ nurse: await backend.readyNurse({ itemIds: [] }) });
  await expect(text(page, EMPTY)).toBeVisible();
  await expectAccessibleAtAllSizes(page);

  await text(page, 'Choose services').click();
  await page.getByRole('checkbox', { name: 'Wound dressing' }).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, id)).toBeVisible();
});

test('Matching respects hours', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse({ slots: ALL_WEEK.filter(({ weekday }) => weekday !== 6) });
  const toSaturday = 13 - new Date(inHours(8)).getUTCDay();
  const saturday = await backend.placeOrder({ requestedAt: chinaTimeIn(toSaturday, '10:00') });
  const friday = await backend.placeOrder({ requestedAt: chinaTimeIn(toSaturday - 1, '10:00') });
  const { page } = await openApp({ nurse });
  await expect(card(page, friday.id)).toContainText('10:00–11:00');
  await expect(card(page, saturday.id)).toHaveCount(0);
});

test('Accept race', async ({ backend, openApp }) => {
  const { id } = await backend.placeOrder();
  const pages: Page[] = [];
  // Both taps are held until both are made, and then reach the server together.
  const held: (() => Promise<void>)[] = [];
  for (const nurse of [await backend.readyNurse(), await backend.readyNurse()]) {
    const { page } = await openApp({ nurse });
    await page.route('**/accept', async (route) => {
      if (held.push(() => route.continue()) === 2) await Promise.all(held.map((release) => release()));
    });
    await card(page, id).click();
    await expect(button(page, 'Accept')).toBeEnabled();
    pages.push(page);
  }

  const outcomes = pages.map(async (page) => {
    await button(page, 'Accept').click();
    const told = await text(page, new RegExp(`${TAKEN}|${PATIENT.address}`)).textContent();
    return told?.includes(TAKEN) ? 'lost' : 'won';
  });
  expect((await Promise.all(outcomes)).sort()).toEqual(['lost', 'won']);
  await expect.poll(() => pages.map((page) => new URL(page.url()).pathname).sort()).toEqual(['/', `/visit/${id}`]);
});

test('Address is revealed after acceptance', async ({ backend, openApp }) => {
  const { id } = await backend.placeOrder();
  const { page } = await openApp({ nurse: await backend.readyNurse() });
  await expect(card(page, id)).toContainText(/Huangpu · about \d km/);
  await expectAccessibleAtAllSizes(page);
  await card(page, id).click();
  await expect(text(page, 'Identity checked')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  for (const secret of [PATIENT.address, PATIENT.patientName, PATIENT.notes]) {
    await expect(page.locator('body')).not.toContainText(secret);
  }

  await button(page, 'Accept').click();
  await expect(text(page, PATIENT.address)).toBeVisible();
  await page.goto(`/order/${id}`);
  await expect(text(page, PATIENT.address)).toBeVisible();
  await expect(text(page, PATIENT.patientName)).toBeVisible();
});

test('Overlap block', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  await backend.orderAfter('accept', nurse, { itemId: 'catheter-care', requestedAt: chinaTimeIn(2, '14:00') });
  const { id } = await backend.placeOrder({ requestedAt: chinaTimeIn(2, '15:10') });
  const { page } = await openApp({ nurse });
  await expect(card(page, id)).toContainText('Overlaps a visit');
  await card(page, id).click();

  const reply = page.waitForResponse('**/accept');
  await button(page, 'Accept').click();
  expect((await reply).status()).toBe(409);
  await expect(text(page, /overlaps your visit "Catheter care", .*14:00–15:00/)).toBeVisible();
  await expect(page).toHaveURL(`/order/${id}`);
  expect(await nurse.call('GET', `/orders/${id}`)).toMatchObject({ state: 'open' });
});

test('a triple tap sends one claim, and a lost reply still wins the order', async ({ backend, openApp }) => {
  const { id } = await backend.placeOrder();
  const { page, network } = await openApp({ nurse: await backend.readyNurse(), path: `/order/${id}` });
  await expect(button(page, 'Accept')).toBeEnabled();
  network.failNext(/accept/, 'drop-reply');
  await button(page, 'Accept').evaluate((accept: HTMLElement) => [1, 2, 3].forEach(() => accept.click()));
  await expect(page).toHaveURL(`/visit/${id}`);
  expect(accepts(network.requests)).toHaveLength(1);
});

test('offline, the hall keeps its copy, Accept is not queued, and missed matches follow', async ({
  backend,
  openApp,
}) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.placeOrder();
  const { page, network } = await openApp({ nurse });
  await expect(card(page, id)).toBeVisible();
  network.cut();
  await button(page, 'Refresh').click();
  await expect(text(page, 'Offline. Showing the last copy.')).toBeVisible();
  await card(page, id).click();
  await button(page, 'Accept').click();
  await expect(text(page, 'Connect to accept orders.')).toBeVisible();
  await expect(button(page, 'Accept')).toBeEnabled();

  const missed = await backend.placeOrder({ itemId: 'catheter-care' });
  network.restore();
  await button(page, 'Back').click();
  await expect(card(page, missed.id)).toBeVisible({ timeout: 40_000 });
  expect(await nurse.call('GET', `/orders/${id}`)).toMatchObject({ state: 'open' });
});

test('orders come and go live, but never under her finger', async ({ backend, openApp }) => {
  const later = await backend.placeOrder({ requestedAt: inHours(9) });
  const { page } = await openApp({ nurse: await backend.readyNurse(), hasTouch: true });
  await expect(card(page, later.id)).toBeVisible();
  await page.waitForLoadState('networkidle');
  const touches = [{ identifier: 1, clientX: 5, clientY: 5 }];
  await page.getByTestId('hall-list').dispatchEvent('touchstart', { touches, changedTouches: touches });

  const refetched = page.waitForResponse(
    async (reply) => reply.url().includes('/matched') && (await reply.text().catch(() => '')).includes('Catheter'),
  );
  const sooner = await backend.placeOrder({ itemId: 'catheter-care' });
  await expect(page.getByTestId('toast')).toContainText('New order · Catheter care');
  await refetched;
  await expect(card(page, sooner.id)).toHaveCount(0);
  await page.getByTestId('hall-list').dispatchEvent('touchend', { touches: [], changedTouches: touches });
  await expect(card(page, sooner.id)).toBeVisible();

  await backend.cancelOrder(later.id);
  await expect(card(page, later.id)).toHaveCount(0);
});

test('a pass can be undone', async ({ backend, openApp }) => {
  const { id } = await backend.placeOrder();
  const { page } = await openApp({ nurse: await backend.readyNurse() });
  await card(page, id).click();
  await button(page, 'Pass').click();
  await expect(text(page, EMPTY)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(card(page, id)).toBeVisible();
});

test('her visits are listed by day, and the one under way is a tap from any tab', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('depart', nurse, { requestedAt: chinaTimeIn(1, '14:00') });
  const { page } = await openApp({ nurse });
  const bar = page.getByRole('button', { name: /Back to the visit under way/ });
  await expect(bar).toBeVisible();
  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(text(page, PATIENT.address)).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await bar.click();
  await expect(page).toHaveURL(`/visit/${id}`);
});

test('a claim that times out offers Retry', async ({ backend, openApp }) => {
  const { id } = await backend.placeOrder();
  const { page, network } = await openApp({ nurse: await backend.readyNurse(), path: `/order/${id}` });
  network.failNext(/accept/, 'hang');
  await button(page, 'Accept').click();
  await expect(text(page, 'took too long')).toBeVisible({ timeout: 25_000 });
  await button(page, 'Retry').click();
  await expect(page).toHaveURL(`/visit/${id}`);
});

test('the switch stops and starts her matches, and a consultation is accepted in two taps', async ({
  backend,
  openApp,
}) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.placeOrder({ itemId: 'consult-text' });
  const { page, network } = await openApp({ nurse });
  const accepting = page.getByRole('switch', { name: 'Accepting now' });
  await expect(card(page, id)).toContainText('By chat, no travel');
  network.failNext(/PUT .*me$/, 500);
  await accepting.click();
  await expect(text(page, 'The server has a problem')).toBeVisible();
  await expect(accepting).toBeChecked();

  await accepting.click();
  await expect(text(page, "You aren't accepting orders")).toBeVisible();
  await accepting.click();
  await card(page, id).click();
  await button(page, 'Accept').click();
  await expect(page).toHaveURL(`/consultation/${id}`);
  expect(await nurse.call('GET', '/consultations?state=waiting')).toMatchObject({ items: [{ orderId: id }] });
});

test('the next page loads even when the end is reached during a refresh', async ({ backend, openApp }) => {
  const ids: string[] = [];
  while (ids.length < 45) ids.push((await backend.placeOrder({ requestedAt: inHours(2 + ids.length) })).id);
  const { page } = await openApp({ nurse: await backend.readyNurse() });
  await expect(card(page, ids[0])).toBeVisible();
  const scrollTo = (id: string) =>
    expect(async () => {
      await page.getByTestId('hall-list').evaluate((list) => void (list.scrollTop = list.scrollHeight));
      await expect(card(page, id)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });

  const held: Route[] = [];
  await page.route('**/matched*', (route) => void held.push(route));
  await button(page, 'Refresh').click();
  await scrollTo(ids[19]);
  await page.unroute('**/matched*');
  await Promise.all(held.map((route) => route.continue().catch(() => undefined)));
  await expect(card(page, ids[20])).toBeAttached();

  await scrollTo(ids[44]);
  await expect(card(page, ids[10])).toHaveCount(0);
});

test('in Chinese, the hall, an order and her visits fit at every size', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  await backend.orderAfter('depart', nurse, { requestedAt: chinaTimeIn(9, '14:00') });
  const { id } = await backend.placeOrder({ requestedAt: chinaTimeIn(9, '15:10'), feeCents: 1_234_500 });
  const { page } = await openApp({ nurse, locale: 'zh-CN' });
  await expect(card(page, id)).toContainText('时间冲突');
  await expectSoundLayoutAtAllSizes(page);
  await card(page, id).click();
  await expect(text(page, 'Identity checked')).toBeVisible();
  await expectSoundLayoutAtAllSizes(page);
  await button(page, '返回').click();
  await page.getByRole('tab', { name: '上门' }).click();
  await expect(text(page, PATIENT.address)).toBeVisible();
  await expectSoundLayoutAtAllSizes(page);
});
